import { useRef } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

/** Leaves room for the hint or error under the input. */
const BOTTOM_MARGIN = 32;

/**
 * Keeps the focused input visible when the keyboard shrinks a scroll view. Android does this itself.
 * `scrollRef` and `onLayout` belong on the scroll view, and `contentRef` on its content. `overlayHeight` is the
 * height of a footer that covers the bottom of the scroll view.
 */
export function useFocusedInputScroll<Scroller extends Pick<ScrollView, 'scrollTo'> = ScrollView>(
  overlayHeight = 0,
) {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const previousHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < previousHeight.current;
    previousHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk || !contentRef.current) return;

    // The callback does not run for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + BOTTOM_MARGIN + overlayHeight - layout.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
    });
  }

  return { scrollRef, contentRef, onLayout };
}
