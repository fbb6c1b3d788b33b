import { hasErrorCode } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Quote } from '../../../components/Quote';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useClaimableShifts, useShiftTransfer } from '../../../hooks/useShiftTransfers';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { canDecideTransfer, canWithdrawTransfer } from '../../../utils/requestAccess';
import { ShiftDetails } from '../../staff/shift-detail/components/ShiftDetails';
import { DecisionCard } from '../request-parts/DecisionCard';
import { ClaimAction } from './components/ClaimAction';
import { ReassignOfferAction } from './components/ReassignOfferAction';
import { TransferDecisionButtons } from './components/TransferDecisionButtons';
import { TransferHeader } from './components/TransferHeader';
import { TransferImpactBanner } from './components/TransferImpactBanner';
import { WithdrawTransferButton } from './components/WithdrawTransferButton';

export function ShiftTransferDetailScreen({ route }: ScreenProps<'ShiftTransferDetail'>) {
  const t = useTranslation();
  const profile = useProfile();
  const query = useShiftTransfer(route.params.transferId);
  const { data: claimableShifts } = useClaimableShifts();
  // A colleague loses access once someone else accepts the offer.
  const isAccessLost = hasErrorCode(query.error, 'not_found');

  function renderActions(transfer: Schemas['ShiftTransfer']) {
    if (canDecideTransfer(profile, transfer)) return <TransferDecisionButtons transfer={transfer} />;
    if (canWithdrawTransfer(profile, transfer)) return <WithdrawTransferButton transfer={transfer} />;
    const claimable = claimableShifts?.find(({ shift }) => shift.id === transfer.shift.id);
    return transfer.status === 'offered' && claimable && <ClaimAction claimable={claimable} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('shiftTransfers.title')} />}
      footer={!isAccessLost && query.data && renderActions(query.data)}
    >
      <ScrollContent>
        {isAccessLost ? (
          <EmptyState
            icon="swap-horizontal"
            title={t('shiftTransfers.unavailableTitle')}
            message={t('shiftTransfers.unavailableMessage')}
          />
        ) : (
          <QueryView query={query}>{(transfer) => <TransferDetails transfer={transfer} />}</QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}

function TransferDetails({ transfer }: { transfer: Schemas['ShiftTransfer'] }) {
  const t = useTranslation();
  const profile = useProfile();
  const { formatDate } = useFormatter();
  const { status, shift } = transfer;

  function getHint() {
    if (status === 'expired') return t('shiftTransfers.expiredHint');
    if (!canWithdrawTransfer(profile, transfer)) return undefined;
    return t(
      transfer.fromUserId === profile.id
        ? 'shiftTransfers.offer.stillYours'
        : 'shiftTransfers.claim.pendingHint',
    );
  }

  return (
    <>
      <Card>
        <TransferHeader transfer={transfer} />
        <Quote text={transfer.note} authorName={transfer.fromUserName} />
      </Card>
      <Banner tone="primary" message={getHint()} />
      <TransferImpactBanner transfer={transfer} />
      <DecisionCard status={status} decidedByName={transfer.decidedByName} comment={transfer.comment} />
      <Card>
        <Text role="heading" variant="heading">
          {formatDate(shift.date, 'long')}
        </Text>
        <ShiftDetails shift={shift} />
      </Card>
      {profile.role !== 'staff' && <ReassignOfferAction transfer={transfer} />}
    </>
  );
}
