import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useVenueReports } from '../../../hooks/useReports';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { ReportCard } from '../../shared/reports/ReportCard';
import { InboxHeader } from '../inbox/InboxHeader';

export function ReportsInboxScreen() {
  const t = useTranslation();
  const [isResolved, setIsResolved] = useState(false);
  const query = useVenueReports(useVenueFilter(), isResolved);

  return (
    <Screen header={<InboxHeader section="reports" />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <ReportCard report={item} />}
        header={
          <ChipGroup>
            <Chip
              label={t('reports.inbox.unresolved')}
              isSelected={!isResolved}
              onPress={() => setIsResolved(false)}
            />
            <Chip
              label={t('reports.inbox.resolved')}
              isSelected={isResolved}
              onPress={() => setIsResolved(true)}
            />
          </ChipGroup>
        }
        empty={
          isResolved ? (
            <EmptyState
              icon="archive-outline"
              title={t('reports.inbox.noResolvedTitle')}
              message={t('reports.inbox.noResolvedMessage')}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('reports.inbox.emptyTitle')}
              message={t('reports.inbox.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
