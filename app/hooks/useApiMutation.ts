import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateTopics } from '../api/queryClient';
import type { Schemas } from '../api/types';

/**
 * A write that refetches `topics` afterwards. It does so after a failure too, because a refusal often
 * means that the cached data is out of date.
 */
export function useApiMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  topics: readonly Schemas['LiveTopic'][],
) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateTopics(queryClient, topics) });
}
