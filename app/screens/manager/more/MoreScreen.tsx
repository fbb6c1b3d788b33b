import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { useProfile } from '../../../context/ProfileContext';
import { useOpenWebPlatform } from '../../../hooks/useOpenWebPlatform';
import { useTranslation } from '../../../i18n/useTranslation';

const venueLinks = [
  {
    route: 'Finance',
    titleKey: 'account.more.finance',
    hintKey: 'account.more.financeHint',
    icon: 'cash-outline',
    tone: 'success',
  },
  {
    route: 'TimeReview',
    titleKey: 'account.more.timeReview',
    hintKey: 'account.more.timeReviewHint',
    icon: 'flag-outline',
    tone: 'warning',
  },
] as const;

const ownLinks = [
  { route: 'MySchedule', titleKey: 'account.more.mySchedule', icon: 'calendar-outline', tone: 'violet' },
  { route: 'MyHours', titleKey: 'account.more.myHours', icon: 'time-outline', tone: 'primary' },
  { route: 'MyRequests', titleKey: 'account.more.daysOff', icon: 'sunny-outline', tone: 'warning' },
  { route: 'Availability', titleKey: 'availability.title', icon: 'repeat', tone: 'teal' },
  { route: 'ReportIssue', titleKey: 'account.more.report', icon: 'megaphone-outline', tone: 'danger' },
] as const;

export function MoreScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const openWebPlatform = useOpenWebPlatform();
  return (
    <Screen header={<ScreenHeader title={t('common.tab.more')} />}>
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={t('common.tab.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListCard>
        <SectionHeader title={t('account.more.venueSection')} />
        <ListCard>
          {venueLinks.map(({ route, titleKey, hintKey, icon, tone }) => (
            <ListRow
              key={route}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={t(titleKey)}
              subtitle={t(hintKey)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
          <ListRow
            leading={<IconCircle icon="globe-outline" />}
            title={t('account.more.webPlatform')}
            subtitle={t('account.more.webPlatformHint')}
            trailing={<Icon name="open-outline" size={18} />}
            onPress={openWebPlatform}
          />
        </ListCard>
        <SectionHeader title={t('account.more.ownSection')} />
        <ListCard>
          {ownLinks.map(({ route, titleKey, icon, tone }) => (
            <ListRow
              key={route}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={t(titleKey)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
