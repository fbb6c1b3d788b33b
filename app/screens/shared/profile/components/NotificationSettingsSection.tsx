import { ListCard } from '../../../../components/Card';
import { ReminderPermissionCard } from '../../../../components/ReminderPermissionCard';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useProfile } from '../../../../context/ProfileContext';
import { useUpdateProfile } from '../../../../hooks/useProfileQuery';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

const preferences = [
  'pushEnabled',
  'emailEnabled',
  'shiftReminderEnabled',
  'clockOutReminderEnabled',
] as const;

export function NotificationSettingsSection() {
  const t = useTranslation();
  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <ListCard>
        {preferences.map((preference) => (
          <PreferenceSwitch key={preference} preference={preference} />
        ))}
      </ListCard>
      <ReminderPermissionCard />
    </>
  );
}

/** Shows the new value while it is being saved, and the stored one again if saving fails. */
function PreferenceSwitch({ preference }: { preference: (typeof preferences)[number] }) {
  const t = useTranslation();
  const toast = useToast();
  const storedValue = useProfile()[preference];
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  return (
    <SwitchRow
      title={t(`notifications.settings.${preference}.title`)}
      subtitle={t(`notifications.settings.${preference}.hint`)}
      value={isPending ? Boolean(variables[preference]) : storedValue}
      onChange={(value) => updateProfile({ [preference]: value }, { onError: toast.showError })}
    />
  );
}
