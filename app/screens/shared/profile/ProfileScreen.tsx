import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useTranslation } from '../../../i18n/useTranslation';
import { NotificationSettingsSection } from './components/NotificationSettingsSection';
import { ProfileSummary } from './components/ProfileSummary';
import { SettingsSection } from './components/SettingsSection';
import { SignOutButton } from './components/SignOutButton';

export function ProfileScreen() {
  const t = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tab.profile')} />}>
      <ScrollContent>
        <ProfileSummary />
        <SettingsSection />
        <NotificationSettingsSection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
