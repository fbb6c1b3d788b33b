import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Linking, Pressable, StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Field } from '../../../../components/Field';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../context/ServicesContext';
import { useTheme } from '../../../../context/ThemeContext';
import { MAX_PHOTO_COUNT, useReportDraftActions } from '../../../../hooks/useReportDraft';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Four tiles to a row. */
const TILE_CLASS_NAME = 'h-20 w-[23%] overflow-hidden rounded-xl';

export function PhotoField({ photoKeys }: { photoKeys: string[] }) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { photoPicker, photoStorage } = useServices();
  const { addPhotos, removePhoto } = useReportDraftActions();
  const [isPicking, setIsPicking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [cameraPrompt, setCameraPrompt] = useState<'undetermined' | 'denied' | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - photoKeys.length;

  async function runPicker(pickPhotos: () => Promise<string[]>) {
    setIsPicking(true);
    setHasFailed(false);
    try {
      await addPhotos(await pickPhotos());
    } catch {
      setHasFailed(true);
    }
    setIsPicking(false);
  }

  async function takePhotoIfPermitted() {
    const permission = await photoPicker.getCameraPermission();
    if (permission === 'granted') return photoPicker.takePhoto();
    setCameraPrompt(permission);
    return [];
  }

  async function requestPermissionAndTakePhoto() {
    setCameraPrompt(null);
    if (await photoPicker.requestCameraPermission()) return photoPicker.takePhoto();
    setCameraPrompt('denied');
    return [];
  }

  function openSettings() {
    setCameraPrompt(null);
    void Linking.openSettings();
  }

  return (
    <>
      <Field
        label={t('reports.form.photos', { added: photoKeys.length, limit: MAX_PHOTO_COUNT })}
        error={hasFailed ? t('reports.form.photoFailed') : undefined}
      >
        <View className="flex-row flex-wrap gap-2">
          {photoKeys.map((key, index) => (
            <View key={key} className={`${TILE_CLASS_NAME} items-end bg-neutralTint`}>
              <Image
                aria-hidden
                source={photoStorage.getPhotoUri(key)}
                contentFit="cover"
                style={StyleSheet.absoluteFill}
              />
              <Pressable
                role="button"
                aria-label={t('reports.form.removePhoto', { position: index + 1 })}
                disabled={isPicking}
                onPress={() => removePhoto(key)}
                className="h-11 w-11 items-end p-1.5 active:opacity-60"
              >
                <View className="rounded-full bg-surface p-0.5">
                  <Icon name="close" size={16} color="text" />
                </View>
              </Pressable>
            </View>
          ))}
          {isPicking && (
            <View className={`${TILE_CLASS_NAME} justify-center bg-neutralTint`}>
              <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
            </View>
          )}
          {!isPicking && remainingCount > 0 && (
            <>
              <SourceTile
                icon="camera-outline"
                label={t('reports.form.camera')}
                onPress={() => runPicker(takePhotoIfPermitted)}
              />
              <SourceTile
                icon="images-outline"
                label={t('reports.form.gallery')}
                onPress={() => runPicker(() => photoPicker.choosePhotos(remainingCount))}
              />
            </>
          )}
        </View>
      </Field>
      <ConfirmSheet
        isOpen={cameraPrompt === 'undetermined'}
        title={t('reports.camera.explanationTitle')}
        message={t('reports.camera.explanation')}
        confirmLabel={t('reports.camera.continue')}
        onConfirm={() => runPicker(requestPermissionAndTakePhoto)}
        onClose={() => setCameraPrompt(null)}
      />
      <ConfirmSheet
        isOpen={cameraPrompt === 'denied'}
        title={t('reports.camera.deniedTitle')}
        message={t('reports.camera.denied')}
        confirmLabel={t('reports.camera.openSettings')}
        onConfirm={openSettings}
        onClose={() => setCameraPrompt(null)}
      />
    </>
  );
}

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${TILE_CLASS_NAME} items-center justify-center gap-1 bg-primaryTint px-1 active:opacity-70`}
    >
      <Icon name={icon} size={24} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}
