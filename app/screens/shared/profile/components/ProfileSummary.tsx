import { View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ProfileSummary() {
  const t = useTranslation();
  const profile = useProfile();
  const positions = profile.positions.filter((position) => profile.positionIds.includes(position.id));
  const joinNames = (items: { name: string }[]) =>
    items.map((item) => item.name).join(', ') || t('account.profile.none');

  return (
    <ListCard>
      <View className="flex-row items-center gap-4 p-4">
        <Avatar name={profile.displayName} size={64} />
        <View className="flex-1 items-start gap-1">
          <Text variant="heading" className="w-full">
            {profile.displayName}
          </Text>
          <Text variant="caption" color="muted" className="w-full">
            {profile.email}
          </Text>
          <Badge tone="primary" label={t(`account.role.${profile.role}`)} />
        </View>
      </View>
      <ListRow
        leading={<IconCircle icon="ribbon-outline" tone="violet" />}
        title={t('account.profile.positions')}
        subtitle={joinNames(positions)}
      />
      <ListRow
        leading={<IconCircle icon="storefront-outline" tone="teal" />}
        title={t('account.profile.venues')}
        subtitle={joinNames(profile.venues.filter((venue) => venue.active))}
      />
      {profile.employeeNumber ? (
        <ListRow
          leading={<IconCircle icon="id-card-outline" tone="neutral" />}
          title={t('account.profile.employeeNumber')}
          subtitle={profile.employeeNumber}
        />
      ) : null}
    </ListCard>
  );
}
