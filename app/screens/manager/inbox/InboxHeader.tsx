import { useNavigation } from '@react-navigation/native';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { useTranslation } from '../../../i18n/useTranslation';

export function InboxHeader({ section }: { section: 'reports' | 'requests' }) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader title={t('common.tab.inbox')} trailing={<VenuePicker allowsAll />}>
      <SegmentedControl
        value={section}
        options={[
          { value: 'reports', label: t('common.section.reports') },
          { value: 'requests', label: t('common.section.requests') },
        ]}
        onChange={(value) => navigation.navigate('Tabs', { screen: 'Inbox', params: { section: value } })}
      />
    </ScreenHeader>
  );
}
