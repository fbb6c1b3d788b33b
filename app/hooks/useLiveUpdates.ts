import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTopics } from '../api/queryClient';
import { useServices } from '../context/ServicesContext';

/** Refetches the queries of each topic that the server reports as changed. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const { liveConnection } = useServices();
  useEffect(
    () => liveConnection.subscribe((topics) => void invalidateTopics(queryClient, topics)),
    [liveConnection, queryClient],
  );
}
