import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ReportPhoto } from '../../reports/ReportPhoto';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  path: string;
  /** Called with 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise counts as a swipe. */
export function ZoomablePhoto({ path, onSwipe }: Props) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Offsets are in unscaled pixels and are clamped when drawn, so zooming out re-centers the photo.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, size: number) {
    'worklet';
    const limit = (size * (scale.get() - 1)) / (2 * scale.get());
    return clamp(offset, -limit, limit);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)));
  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX / scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY / scale.get(), height));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const currentScale = scale.get();
    return {
      transform: [
        { scale: currentScale },
        { translateX: clampOffset(offsetX.get(), width) },
        { translateY: clampOffset(offsetY.get(), height) },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View testID="zoomed-photo" style={[{ flex: 1 }, zoomStyle]}>
          <ReportPhoto path={path} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
