import { useNavigation } from '@react-navigation/native';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { usePendingActions } from '../../../hooks/useOverview';
import { useUnresolvedReportCount } from '../../../hooks/useReports';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { joinDetails } from '../../../utils/text';

export function InboxHeader({ section }: { section: 'reports' | 'requests' }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const venueId = useVenueFilter();
  const reportCount = useUnresolvedReportCount(venueId).data ?? 0;
  const pending = usePendingActions(venueId).data;
  const requestCount = pending
    ? pending.dayOffs.count + pending.corrections.count + pending.shiftTransferCount
    : 0;
  return (
    <ScreenHeader title={t('common.tab.inbox')} trailing={<VenuePicker allowsAll />}>
      <SegmentedControl
        value={section}
        options={[
          {
            value: 'reports',
            label: joinDetails(t('common.section.reports'), reportCount > 0 && String(reportCount)),
          },
          {
            value: 'requests',
            label: joinDetails(t('common.section.requests'), requestCount > 0 && String(requestCount)),
          },
        ]}
        onChange={(value) => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: value } })}
      />
    </ScreenHeader>
  );
}
