import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../context/ServicesContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MAX_ACCURACY_M } from '../../../../utils/geofence';
import type { GeofenceRejection } from '../useClockFlow';

interface Props {
  rejection: GeofenceRejection;
  onRetry: () => void;
}

export function GeofenceRejectionStep({ rejection: { type, venue, measurement }, onRetry }: Props) {
  const t = useTranslation();
  const { formatNumber } = useFormatter();
  const { GeofenceMap } = useServices();

  function formatDistance(meters: number) {
    return meters < 1000
      ? t('clock.meters', { value: Math.round(meters) })
      : t('clock.kilometers', { value: formatNumber(Math.round(meters / 100) / 10) });
  }

  const isTooFar = type === 'tooFar';
  const distance = formatDistance(measurement.distanceM);
  const radius = formatDistance(venue.geofenceRadiusM);
  // Rounded up, so that a rejected 100.4 m is not shown as the limit itself.
  const accuracy = formatDistance(Math.ceil(measurement.accuracyM));
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('clock.rejection.map', { venue: venue.name, radius })}
        className="h-44 overflow-hidden rounded-2xl bg-background"
      >
        <GeofenceMap venue={venue} />
      </View>
      <View aria-live="polite" className="gap-1.5">
        <Text role="heading" variant="title">
          {isTooFar
            ? t('clock.rejection.tooFarTitle', { distance, venue: venue.name })
            : t('clock.rejection.weakTitle')}
        </Text>
        <Text color="muted">
          {isTooFar
            ? t('clock.rejection.tooFarMessage', { radius })
            : t('clock.rejection.weakMessage', { limit: formatDistance(MAX_ACCURACY_M) })}
        </Text>
      </View>
      <View className="mb-1 flex-row flex-wrap gap-2">
        <Badge
          icon="navigate-outline"
          tone={isTooFar ? 'danger' : 'neutral'}
          label={t('clock.rejection.distance', { distance })}
        />
        <Badge tone={isTooFar ? 'neutral' : 'danger'} label={t('clock.rejection.accuracy', { accuracy })} />
      </View>
      <Button label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
