import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { CardHeader } from '../../../components/ListRow';
import { Quote } from '../../../components/Quote';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../i18n/useTranslation';
import { abbreviateName, joinDetails } from '../../../utils/text';
import { reportStatusAppearance, reportTypeAppearance } from './reportAppearance';
import { ReportPhoto } from './ReportPhoto';

export function ReportCard({ report }: { report: Schemas['IssueReport'] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatDateTime } = useFormatter();
  const authorName = report.userId !== profile.id && abbreviateName(report.userName);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      className="gap-3 rounded-2xl bg-surface p-4 active:opacity-70"
    >
      <CardHeader
        leading={<IconCircle {...reportTypeAppearance[report.type]} />}
        title={report.title}
        subtitle={joinDetails(
          t(`reports.type.${report.type}`),
          authorName,
          profile.venues.length > 1 && report.venueName,
        )}
      />
      {report.description ? (
        <Text color="muted" numberOfLines={2}>
          {report.description}
        </Text>
      ) : null}
      {report.photoPaths.length > 0 && (
        <View
          accessible
          aria-label={t('reports.photoCount', { count: report.photoPaths.length })}
          className="flex-row gap-2"
        >
          {report.photoPaths.map((path) => (
            <View key={path} className="h-16 w-16 overflow-hidden rounded-xl bg-neutralTint">
              <ReportPhoto path={path} />
            </View>
          ))}
        </View>
      )}
      <Quote text={report.resolutionNote} authorName={report.updatedByName} numberOfLines={2} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...reportStatusAppearance[report.status]} label={t(`reports.status.${report.status}`)} />
        <Text variant="caption" color="muted">
          {formatDateTime(report.createdAt)}
        </Text>
      </View>
    </Pressable>
  );
}
