import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';

export function useProfileQuery() {
  return useQuery({ queryKey: ['profile'], queryFn: () => api.get('/me') });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['UpdateProfileRequest']) => api.patch('/me', { body }),
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: ['profile'], exact: true });
      queryClient.setQueryData(['profile'], profile);
    },
  });
}
