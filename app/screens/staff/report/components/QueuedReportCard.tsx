import { Image } from 'expo-image';
import { View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Columns } from '../../../../components/Columns';
import { IconCircle } from '../../../../components/IconCircle';
import { CardHeader } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../context/ServicesContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useQueuedReportActions } from '../../../../hooks/useQueuedReports';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useReportQueue, type QueuedReport } from '../../../../store/reportQueue';
import { reportTypeAppearance } from '../../../shared/reports/reportAppearance';
import { DiscardReportButton } from './DiscardReportButton';

const thumbnailStyle = { width: 64, height: 64, borderRadius: 12 };

/** A report that is still on the phone: waiting, uploading or refused. */
export function QueuedReportCard({ report }: { report: QueuedReport }) {
  const t = useTranslation();
  const toast = useToast();
  const { photoStorage } = useServices();
  const { retryReport, removeReport } = useQueuedReportActions();
  const progress = useReportQueue(({ upload }) =>
    upload?.clientId === report.clientId ? upload.progress : undefined,
  );

  return (
    <Card>
      <CardHeader
        leading={<IconCircle {...reportTypeAppearance[report.type]} />}
        title={report.title}
        subtitle={t(`reports.type.${report.type}`)}
      />
      {report.photoKeys.length > 0 && (
        <View
          accessible
          aria-label={t('reports.photoCount', { count: report.photoKeys.length })}
          className="flex-row gap-2"
        >
          {report.photoKeys.map((key, index) => (
            <Image key={index} aria-hidden source={photoStorage.getPhotoUri(key)} style={thumbnailStyle} />
          ))}
        </View>
      )}
      {progress === undefined ? (
        <>
          {report.refusalMessage === undefined ? (
            <View className="flex-row">
              <Badge icon="cloud-upload-outline" label={t('reports.queue.waiting')} />
            </View>
          ) : (
            <Banner message={t('reports.queue.refused', { reason: report.refusalMessage })} />
          )}
          <Columns>
            <DiscardReportButton label={t('common.discard.confirm')} onDiscard={() => removeReport(report)} />
            <Button
              compact
              variant="tinted"
              label={t('reports.queue.sendNow')}
              onPress={() => retryReport(report).catch(toast.showError)}
            />
          </Columns>
        </>
      ) : (
        <UploadProgress progress={progress} />
      )}
    </Card>
  );
}

function UploadProgress({ progress }: { progress: number }) {
  const t = useTranslation();
  const label = t('reports.queue.sending', { percent: useFormatter().formatPercent(progress) });
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-1.5">
      <Text variant="captionStrong" color="primary" tabular>
        {label}
      </Text>
      <View className="h-1.5 rounded-full bg-border">
        <View className="h-1.5 rounded-full bg-primary" style={{ width: `${progress * 100}%` }} />
      </View>
    </View>
  );
}
