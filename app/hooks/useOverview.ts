import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useProfile } from '../context/ProfileContext';

/** Reads the work that waits for a manager. Several topics invalidate it: see `dependentQueryKeys`. */
export function usePendingActions(venueId: string | undefined) {
  return useQuery({
    queryKey: ['timeEntries', 'pendingActions', venueId],
    queryFn: () => api.get('/pending-actions', { query: { venueId } }),
  });
}

/** Reads one date's totals, summed over the venues that have entered it. Without `venueId`, all venues count. */
export function useDayTotals(date: string, venueId: string | undefined) {
  const { role, venues } = useProfile();

  async function fetchTotals() {
    const period = { from: date, to: date };
    if (!venueId && role === 'owner') return [await api.get('/finance/comparison', { query: period })];
    const venueIds = venueId ? [venueId] : venues.map((venue) => venue.id);
    return Promise.all(venueIds.map((id) => api.get('/finance', { query: { ...period, venueId: id } })));
  }

  return useQuery({
    queryKey: ['finance', 'dayTotals', date, venueId],
    queryFn: async () => sumTotals((await fetchTotals()).map((response) => response.totals)),
  });
}

function sumTotals(venueTotals: Schemas['FinanceTotals'][]) {
  const sumField = (field: keyof Schemas['FinanceTotals']) =>
    venueTotals.reduce((sum, totals) => sum + totals[field], 0);
  return {
    enteredVenueCount: sumField('enteredDayCount'),
    missingVenueCount: sumField('missingDayCount'),
    revenueCents: sumField('revenueCents'),
    profitCents: sumField('profitCents'),
    laborCostCents: sumField('laborCostCents'),
  };
}
