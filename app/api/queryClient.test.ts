import { createQueryClient, invalidateTopics } from './queryClient';

describe('invalidateTopics', () => {
  it.each([
    ['timeEntries', ['finance', 'days']],
    ['dayOffs', ['timeEntries', 'hoursReport']],
  ] as const)('lets the topic %s invalidate the dependent query %j', async (topic, queryKey) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKey, {});

    await invalidateTopics(queryClient, [topic]);

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});
