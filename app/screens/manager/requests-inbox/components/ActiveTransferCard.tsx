import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { canDecideTransfer } from '../../../../utils/requestAccess';
import { joinDetails } from '../../../../utils/text';
import { useRequestText } from '../../../shared/request-parts/useRequestText';
import { TransferDecisionButtons } from '../../../shared/shift-transfer/components/TransferDecisionButtons';
import { TransferHeader } from '../../../shared/shift-transfer/components/TransferHeader';
import { TransferImpactBanner } from '../../../shared/shift-transfer/components/TransferImpactBanner';

export function ActiveTransferCard({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const profile = useProfile();
  const navigation = useNavigation();
  const { formatShiftPeriod } = useRequestText();
  const { shift } = transfer;
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ShiftTransferDetail', { transferId: transfer.id })}
        className="gap-3 active:opacity-60"
      >
        <TransferHeader transfer={transfer} />
        <View className="gap-0.5">
          <Text variant="heading">{formatShiftPeriod(shift)}</Text>
          <Text color="muted">{joinDetails(shift.positionName, shift.venueName)}</Text>
        </View>
        <TransferImpactBanner transfer={transfer} />
      </Pressable>
      {canDecideTransfer(profile, transfer) && <TransferDecisionButtons compact transfer={transfer} />}
    </Card>
  );
}
