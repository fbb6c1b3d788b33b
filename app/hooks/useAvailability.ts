import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import { invalidateTopics } from '../api/queryClient';
import type { Schemas } from '../api/types';

const queryKey = ['schedule', 'own', 'availability'] as const;

export function useOwnAvailability() {
  return useQuery({ queryKey, queryFn: () => api.get('/me/availability') });
}

/** Caches the result at once, because the next edit replaces the whole availability based on it. */
export function useReplaceOwnAvailability() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['Availability']) => api.put('/me/availability', { body }),
    onSuccess: (availability) => {
      queryClient.setQueryData(queryKey, availability);
      void invalidateTopics(queryClient, ['schedule']);
    },
  });
}
