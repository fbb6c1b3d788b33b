import { useNavigation } from '@react-navigation/native';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { useUnresolvedReportCount } from '../../../hooks/useReports';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { joinDetails } from '../../../utils/text';

export function InboxHeader({ section }: { section: 'reports' | 'requests' }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const reportCount = useUnresolvedReportCount(useVenueFilter()).data ?? 0;
  return (
    <ScreenHeader title={t('common.tab.inbox')} trailing={<VenuePicker allowsAll />}>
      <SegmentedControl
        value={section}
        options={[
          {
            value: 'reports',
            label: joinDetails(t('common.section.reports'), reportCount > 0 && String(reportCount)),
          },
          { value: 'requests', label: t('common.section.requests') },
        ]}
        onChange={(value) => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: value } })}
      />
    </ScreenHeader>
  );
}
