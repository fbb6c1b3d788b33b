import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation';
import { registerOpenSheet } from '../store/openSheets';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetLayer } from './SheetLayer';

interface Props extends SheetContentProps {
  isOpen: boolean;
}

/**
 * A bottom sheet as tall as its content. The content renders at the navigation root: it can use the
 * app-wide hooks and `useNavigation`, but not `useRoute` or a context provided by the screen.
 * The sheet hides while its screen is not focused, for example after a tap on a notification.
 */
export function Sheet({ isOpen, onClose, ...contentProps }: Props) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const sheetId = useId();
  const isPresented = useRef(false);
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible === isPresented.current) return;
    isPresented.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) sheet.current?.present();
    else sheet.current?.dismiss();
  }, [isVisible]);

  useEffect(() => (isVisible ? registerOpenSheet(sheetId) : undefined), [isVisible, sheetId]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      // The default groups the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      // Otherwise dragging a calendar or a time wheel would move the sheet.
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetLayer sheetId={sheetId}>
        <SheetContent {...contentProps} onClose={onClose} />
      </SheetLayer>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const t = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.back')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-3xl bg-surface" style={style} />;
}

function SheetHandle() {
  return <View className="mb-3 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}
