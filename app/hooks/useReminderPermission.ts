import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Reads the notification permission, and reads it again when the user returns from the system settings. */
export function useReminderPermission() {
  const { reminderScheduler } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['profile', 'reminderPermission'],
    queryFn: () => reminderScheduler.getPermission(),
    staleTime: 0,
  });

  async function requestPermission() {
    await reminderScheduler.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
