import { View } from 'react-native';

import { useProfile } from '../context/ProfileContext';
import { useOpenWebPlatform } from '../hooks/useOpenWebPlatform';
import { useTranslation } from '../i18n/useTranslation';
import type { Tone } from '../theme/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What happens next, or what the user can do. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-8">
      <IconCircle icon={icon} tone={tone} size={84} />
      <Text role="heading" variant="title" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && (
        <Button compact variant="tinted" label={action.label} onPress={action.onPress} className="mt-1" />
      )}
    </View>
  );
}

/** For a screen that needs a venue, when the user has none. Only an owner can add one. */
export function NoVenueState() {
  const t = useTranslation();
  const { role } = useProfile();
  const openWebPlatform = useOpenWebPlatform();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('common.noVenue.title')}
      message={t(`common.noVenue.message.${role}`)}
      action={role === 'owner' ? { label: t('common.openWebPlatform'), onPress: openWebPlatform } : undefined}
    />
  );
}
