import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card, ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { CardHeader, ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Quote } from '../../../components/Quote';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useReport } from '../../../hooks/useReports';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';
import { reportStatusAppearance, reportTypeAppearance } from '../reports/reportAppearance';
import { PhotoGrid } from './components/PhotoGrid';
import { StatusActions } from './components/StatusActions';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const t = useTranslation();
  const { role, venueIds } = useProfile();
  const query = useReport(route.params.reportId);
  const report = query.data;
  const canManage = report && (role === 'owner' || (role === 'manager' && venueIds.includes(report.venueId)));

  return (
    <Screen
      header={<ScreenHeader title={t('reports.detail.title')} />}
      footer={canManage && <StatusActions report={report} />}
    >
      <ScrollContent>
        <QueryView query={query}>{(loadedReport) => <ReportContent report={loadedReport} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ReportContent({ report }: { report: Schemas['IssueReport'] }) {
  const t = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <>
      <Card>
        <CardHeader
          leading={<IconCircle {...reportTypeAppearance[report.type]} />}
          title={t(`reports.type.${report.type}`)}
          subtitle={report.venueName}
          trailing={
            <Badge {...reportStatusAppearance[report.status]} label={t(`reports.status.${report.status}`)} />
          }
        />
        <Text role="heading" variant="title">
          {report.title}
        </Text>
        {report.description ? <Text selectable>{report.description}</Text> : null}
        {report.photoPaths.length > 0 && <PhotoGrid paths={report.photoPaths} />}
      </Card>
      <ListCard>
        <ListRow
          leading={<Avatar name={report.userName} />}
          title={report.userName}
          subtitle={joinDetails(t('reports.detail.reported'), formatDateTime(report.createdAt))}
        />
        {report.updatedByName && report.updatedAt ? (
          <ListRow
            leading={<Avatar name={report.updatedByName} />}
            title={report.updatedByName}
            subtitle={joinDetails(t(`reports.status.${report.status}`), formatDateTime(report.updatedAt))}
          >
            <Quote text={report.resolutionNote} />
          </ListRow>
        ) : null}
      </ListCard>
    </>
  );
}
