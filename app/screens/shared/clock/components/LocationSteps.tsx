import { Platform, View } from 'react-native';

import { Button } from '../../../../components/Button';
import type { IconName } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../context/ServicesContext';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';
import type { LocationFailure } from '../locateDevice';

type Failure = LocationFailure | 'saveFailed';

const failureIcons: Record<Failure, IconName> = {
  servicesOff: 'navigate-outline',
  permissionDenied: 'lock-closed-outline',
  approximateOnly: 'locate-outline',
  timeout: 'hourglass-outline',
  saveFailed: 'save-outline',
};

const explanationPoints = [
  { name: 'once', icon: 'hand-left-outline' },
  { name: 'noTracking', icon: 'eye-off-outline' },
  { name: 'retention', icon: 'trash-outline' },
] as const;

export function LocationExplanationStep({ onContinue }: { onContinue: () => void }) {
  const t = useTranslation();
  return (
    <>
      <StepHeader
        icon="location"
        tone="primary"
        title={t('clock.explanation.title')}
        message={t('clock.explanation.message')}
      />
      <View className="mb-1 gap-3 rounded-2xl bg-background p-4">
        {explanationPoints.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconCircle icon={icon} tone="success" size={32} />
            <Text className="flex-1">{t(`clock.explanation.${name}`)}</Text>
          </View>
        ))}
      </View>
      <Button label={t('clock.explanation.continue')} onPress={onContinue} />
    </>
  );
}

export function LocationFailureStep({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const t = useTranslation();
  const toast = useToast();
  const { location } = useServices();
  const header = (
    <StepHeader
      icon={failureIcons[failure]}
      tone="warning"
      title={t(`clock.failure.${failure}.title`)}
      message={t(`clock.failure.${failure}.message`)}
    />
  );
  if (failure === 'timeout' || failure === 'saveFailed') {
    return (
      <>
        {header}
        <Button label={t('common.retry')} onPress={onRetry} />
      </>
    );
  }

  const openSettings = () =>
    (failure === 'servicesOff' ? location.openLocationSettings() : location.openAppSettings()).catch(
      toast.showError,
    );
  return (
    <>
      {header}
      <Text variant="label" className="mb-2 px-2 text-center">
        {t(`clock.failure.${failure}.${Platform.OS === 'android' ? 'android' : 'ios'}`)}
      </Text>
      <Button icon="settings-outline" label={t('clock.openSettings')} onPress={openSettings} />
      <Button variant="tinted" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

function StepHeader({
  icon,
  tone,
  title,
  message,
}: {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}) {
  return (
    <View aria-live="polite" className="mb-1 items-center gap-2 px-2 pt-1">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
