import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { QueryView } from '../../../../components/QueryView';
import { ScrollContent } from '../../../../components/ScrollContent';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useClaimableShifts, useOwnTransferHistory } from '../../../../hooks/useShiftTransfers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ClaimableShifts } from '../../../shared/shift-transfer/components/ClaimableShifts';
import { OwnTransferRow } from './OwnTransferRow';

/** The shifts that the user can pick up, above their own offers and claims. */
export function OwnTransferList() {
  const t = useTranslation();
  const claimableQuery = useClaimableShifts();
  const historyQuery = useOwnTransferHistory();

  if (!claimableQuery.data) {
    return (
      <ScrollContent>
        <QueryView query={claimableQuery}>{() => null}</QueryView>
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={historyQuery}
      header={
        <>
          <ClaimableShifts items={claimableQuery.data} />
          {Boolean(historyQuery.data?.length) && <SectionHeader title={t('shiftTransfers.historyTitle')} />}
        </>
      }
      renderItem={({ item }) => <OwnTransferRow transfer={item} />}
      empty={
        claimableQuery.data.length > 0 ? null : (
          <EmptyState
            icon="swap-horizontal"
            title={t('shiftTransfers.emptyTitle')}
            message={t('shiftTransfers.emptyMessage')}
          />
        )
      }
    />
  );
}
