import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { palettes } from '../../../../theme/theme';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  paths: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows one photo at a time on the whole screen, dark in both themes. */
export function PhotoViewer({ paths, initialIndex, onClose }: Props) {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const path = paths[index];
  const moveBy = (step: number) => setIndex(Math.min(paths.length - 1, Math.max(0, index + step)));

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={{
          flex: 1,
          backgroundColor: palettes.dark.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <View className="items-end p-2">
          <IconButton icon="close" color="onAction" label={t('common.close')} onPress={onClose} />
        </View>
        {path && <ZoomablePhoto key={path} path={path} onSwipe={moveBy} />}
        <View className="flex-row items-center p-3">
          <IconButton
            icon="chevron-back"
            color="onAction"
            label={t('common.previous')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Text variant="label" color="onAction" aria-live="polite" className="flex-1 text-center">
            {t('reports.photoPosition', { position: index + 1, total: paths.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="onAction"
            label={t('common.next')}
            disabled={index === paths.length - 1}
            onPress={() => moveBy(1)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
