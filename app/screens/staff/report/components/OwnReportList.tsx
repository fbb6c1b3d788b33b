import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { useQueuedReports } from '../../../../hooks/useQueuedReports';
import { useOwnReports } from '../../../../hooks/useReports';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReportCard } from '../../../shared/reports/ReportCard';
import { QueuedReportCard } from './QueuedReportCard';

export function OwnReportList({ onCreateReport }: { onCreateReport: () => void }) {
  const t = useTranslation();
  const query = useOwnReports();
  // The server can already have a queued report whose response was lost.
  const queuedReports = useQueuedReports().filter(
    ({ clientId }) => !query.data?.some((report) => report.clientId === clientId),
  );
  const hasQueuedReports = queuedReports.length > 0;

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ReportCard report={item} />}
      header={
        hasQueuedReports ? (
          <>
            {queuedReports.map((report) => (
              <QueuedReportCard key={report.clientId} report={report} />
            ))}
          </>
        ) : undefined
      }
      empty={
        hasQueuedReports ? null : (
          <EmptyState
            icon="megaphone-outline"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            action={{ label: t('reports.newReport'), onPress: onCreateReport }}
          />
        )
      }
    />
  );
}
