import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenuePicker } from '../../../components/VenuePicker';
import { useTranslation } from '../../../i18n/useTranslation';

export function TeamHeader({ section, children }: PropsWithChildren<{ section: 'liveBoard' | 'hours' }>) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader title={t('common.tab.team')} trailing={<VenuePicker allowsAll />}>
      <SegmentedControl
        value={section}
        options={[
          { value: 'liveBoard', label: t('common.section.liveBoard') },
          { value: 'hours', label: t('common.section.hours') },
        ]}
        onChange={(value) => navigation.navigate('Tabs', { screen: 'Team', params: { section: value } })}
      />
      {children}
    </ScreenHeader>
  );
}
