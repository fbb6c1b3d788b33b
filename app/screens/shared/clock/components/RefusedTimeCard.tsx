import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ConfirmButton } from '../../../../components/ConfirmButton';
import { Text } from '../../../../components/Text';
import { useClockActions } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { UnsentTime } from '../../../../store/clockQueue/selectors';
import { formatUnsentTime } from '../formatUnsentTime';

/** A time that the server refused. It stays until the user discards it or sends it as a correction request. */
export function RefusedTimeCard({ time }: { time: UnsentTime }) {
  const t = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { discardRefusedTime } = useClockActions();
  const { clientId, venueId, clockInAt, clockOutAt } = time;

  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t('clock.refused.title')}
        </Text>
        <Text color="muted">{formatUnsentTime(time, formatter)}</Text>
      </View>
      <Banner message={time.refusal} />
      <View className="flex-row flex-wrap gap-2">
        <ConfirmButton
          compact
          variant="secondary"
          label={t('common.discard.confirm')}
          title={t('clock.refused.discardTitle')}
          message={t('clock.refused.discardMessage')}
          confirmLabel={t('clock.refused.discard')}
          onConfirm={() => discardRefusedTime(clientId)}
          className="grow"
        />
        <Button
          compact
          variant="tinted"
          label={t('clock.refused.requestCorrection')}
          onPress={() =>
            navigation.navigate('CorrectionRequestForm', {
              refusedClientId: clientId,
              venueId,
              clockInAt,
              clockOutAt,
            })
          }
          className="grow"
        />
      </View>
    </Card>
  );
}
