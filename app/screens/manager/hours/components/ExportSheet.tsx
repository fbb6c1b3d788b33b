import { ActivityIndicator, View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { ListCard } from '../../../../components/Card';
import type { IconName } from '../../../../components/Icon';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { ErrorState } from '../../../../components/QueryView';
import { Sheet } from '../../../../components/Sheet';
import { ListSkeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../context/ThemeContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  getBlockingItems,
  useExportPayroll,
  usePayrollSheet,
  type ExportFormat,
  type HoursFilter,
} from '../../../../hooks/usePayroll';
import { useToast } from '../../../../hooks/useToast';
import { isRefusal } from '../../../../api/errors';
import { getErrorMessage } from '../../../../i18n/errorMessage';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';
import { joinDetails } from '../../../../utils/text';
import { MissedShiftsBanner } from './MissedShiftsNotice';
import { UnreviewedList } from './UnreviewedList';

const formats: { format: ExportFormat; icon: IconName; tone: Tone }[] = [
  { format: 'pdf', icon: 'document-text-outline', tone: 'danger' },
  { format: 'summary', icon: 'people-outline', tone: 'success' },
  { format: 'entries', icon: 'list-outline', tone: 'teal' },
];

interface Props {
  filter: HoursFilter;
  onClose: () => void;
}

export function ExportSheet({ isOpen, ...props }: Props & { isOpen: boolean }) {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('payroll.export.title')} onClose={props.onClose}>
      <ExportContent {...props} />
    </Sheet>
  );
}

function ExportContent({ filter, onClose }: Props) {
  const t = useTranslation();
  const { data: sheet, error, refetch } = usePayrollSheet(filter);
  const blockingItems = getBlockingItems(error);

  if (blockingItems) {
    return (
      <>
        <Banner tone="warning" message={t('payroll.export.blocked')} />
        <UnreviewedList items={blockingItems} onNavigate={onClose} />
      </>
    );
  }
  if (isRefusal(error)) return <Banner tone="primary" message={getErrorMessage(error, t)} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (sheet) return <ExportOptions filter={filter} sheet={sheet} />;
  return (
    <View className="-mx-4">
      <ListSkeleton />
    </View>
  );
}

function ExportOptions({ filter, sheet }: { filter: HoursFilter; sheet: Schemas['PayrollSheet'] }) {
  const t = useTranslation();
  const toast = useToast();
  const { colors } = useTheme();
  const { formatDate, formatDateRange, formatMoney } = useFormatter();
  const { mutate, isPending, variables: pendingFormat, error } = useExportPayroll(filter);

  function exportFile(format: ExportFormat) {
    if (!isPending) mutate(format, { onSuccess: () => toast.showSuccess(t('payroll.export.created')) });
  }

  return (
    <>
      <View accessible className="gap-0.5 rounded-xl bg-background px-3.5 py-3">
        <Text variant="label">{formatDateRange(sheet.from, sheet.to)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatMoney(sheet.totals.costCents),
            t('payroll.employeeCount', { count: sheet.rows.length }),
            sheet.venueNames.join(', '),
          )}
        </Text>
      </View>
      {sheet.isPartial && (
        <Banner tone="primary" message={t('payroll.export.partial', { date: formatDate(sheet.to) })} />
      )}
      <MissedShiftsBanner filter={filter} />
      <Banner message={error ? getErrorMessage(error, t) : undefined} />
      <View className="-mx-4">
        <ListCard>
          {formats.map(({ format, icon, tone }) => (
            <ListRow
              key={format}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={t(`payroll.export.${format}`)}
              subtitle={t(`payroll.export.${format}Hint`)}
              trailing={
                isPending &&
                format === pendingFormat && (
                  <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
                )
              }
              onPress={() => exportFile(format)}
            />
          ))}
        </ListCard>
      </View>
    </>
  );
}
