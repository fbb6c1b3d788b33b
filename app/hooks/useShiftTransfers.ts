import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const ACTIVE_TRANSFER_STATUSES: Schemas['ShiftTransferStatus'][] = ['offered', 'pending'];

/** Reads the upcoming unassigned and offered shifts that the user can work. */
export function useClaimableShifts() {
  return useQuery({
    queryKey: ['schedule', 'claimable'],
    queryFn: async () => (await api.get('/me/claimable-shifts')).items,
  });
}

/** Reads all of the user's offers and claims, newest first. */
export function useOwnTransferHistory() {
  return usePagedQuery(['schedule', 'transferHistory'], (cursor) =>
    api.get('/me/shift-transfers', { query: { cursor } }),
  );
}

/** Reads the user's offers and claims that wait for a colleague or a manager. */
export function useOwnActiveTransfers() {
  return usePagedQuery(['schedule', 'own', 'activeTransfers'], (cursor) =>
    api.get('/me/shift-transfers', { query: { status: ACTIVE_TRANSFER_STATUSES, cursor } }),
  );
}

/** Reads the transfers at a managed venue, or at all of them if `venueId` is undefined. */
export function useVenueTransfers(venueId: string | undefined, status: Schemas['ShiftTransferStatus'][]) {
  return usePagedQuery(['schedule', 'venueTransfers', venueId, status], (cursor) =>
    api.get('/shift-transfers', { query: { venueId, status, cursor } }),
  );
}

export function useShiftTransfer(id: string) {
  return useQuery({
    queryKey: ['schedule', 'transfer', id],
    queryFn: () => api.get('/shift-transfers/{id}', { path: { id } }),
  });
}

export function useClaimShift() {
  return useApiMutation(
    ({ shift, shiftVersion }: Schemas['ClaimableShift']) =>
      api.post('/shifts/{id}/claim', { path: { id: shift.id }, body: { version: shiftVersion } }),
    ['schedule'],
  );
}

export function useOfferShift() {
  return useApiMutation(
    (body: Schemas['OfferShiftRequest']) => api.post('/shift-transfers', { body }),
    ['schedule'],
  );
}

export function useDecideShiftTransfer(id: string) {
  return useApiMutation(
    (body: Schemas['DecideShiftTransferRequest']) =>
      api.post('/shift-transfers/{id}/decision', { path: { id }, body }),
    ['schedule'],
  );
}

export function useWithdrawShiftTransfer(id: string) {
  return useApiMutation(() => api.post('/shift-transfers/{id}/withdraw', { path: { id } }), ['schedule']);
}
