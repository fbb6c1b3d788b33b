import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';

async function fetchOwnDayOffs(from: string, to: string) {
  const dayOffs: Schemas['DayOff'][] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/me/day-offs', { query: { from, to, cursor } });
    dayOffs.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return dayOffs
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .sort((a, b) => a.from.localeCompare(b.from));
}

/** Reads the user's pending and approved days off that touch the inclusive date range, in date order. */
export function useOwnDayOffs(from: string, to: string) {
  return useQuery({ queryKey: ['dayOffs', 'own', from, to], queryFn: () => fetchOwnDayOffs(from, to) });
}
