import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Linking, Pressable, StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Field } from '../../../../components/Field';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../context/ServicesContext';
import { useTheme } from '../../../../context/ThemeContext';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MAX_PHOTO_COUNT } from '../useReportForm';

interface Props {
  uris: string[];
  onChange: (uris: string[]) => void;
}

/** Four tiles to a row. */
const TILE_CLASS_NAME = 'h-20 w-[23%] overflow-hidden rounded-xl';

export function PhotoField({ uris, onChange }: Props) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { photoPicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [cameraPrompt, setCameraPrompt] = useState<'undetermined' | 'denied' | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - uris.length;

  async function addPhotos(pickPhotos: () => Promise<string[]>) {
    setIsPicking(true);
    setHasFailed(false);
    try {
      onChange([...uris, ...(await pickPhotos())]);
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
        label={t('reports.form.photos', { added: uris.length, limit: MAX_PHOTO_COUNT })}
        error={hasFailed ? t('reports.form.photoFailed') : undefined}
      >
        <View className="flex-row flex-wrap gap-2">
          {uris.map((uri, index) => (
            <View key={uri} className={`${TILE_CLASS_NAME} items-end bg-neutralTint`}>
              <Image aria-hidden source={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
              <Pressable
                role="button"
                aria-label={t('reports.form.removePhoto', { position: index + 1 })}
                disabled={isPicking}
                onPress={() => onChange(uris.filter((other) => other !== uri))}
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
                onPress={() => addPhotos(takePhotoIfPermitted)}
              />
              <SourceTile
                icon="images-outline"
                label={t('reports.form.gallery')}
                onPress={() => addPhotos(() => photoPicker.choosePhotos(remainingCount))}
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
        onConfirm={() => addPhotos(requestPermissionAndTakePhoto)}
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
