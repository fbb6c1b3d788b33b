import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Text } from '../../../../components/Text';
import { useClockActions } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { UnsentTime } from '../../../../store/clockQueue/selectors';
import { formatUnsentTime } from '../formatUnsentTime';

/** A time that the server refused. It stays until the user discards it or sends it as a correction request. */
export function RefusedTimeCard({ time }: { time: UnsentTime }) {
  const t = useTranslation();
  const toast = useToast();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { discardRefusedTime } = useClockActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { clientId, venueId, clockInAt, clockOutAt } = time;

  function discardTime() {
    setIsConfirming(false);
    discardRefusedTime(clientId).catch(toast.showError);
  }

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
        <Button
          compact
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={() => setIsConfirming(true)}
          className="grow"
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('clock.refused.discardTitle')}
        message={t('clock.refused.discardMessage')}
        confirmLabel={t('clock.refused.discard')}
        onConfirm={discardTime}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
