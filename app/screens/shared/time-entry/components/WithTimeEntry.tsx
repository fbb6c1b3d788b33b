import type { ReactNode } from 'react';

import { isRefusal } from '../../../../api/errors';
import type { Schemas } from '../../../../api/types';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { ScrollContent } from '../../../../components/ScrollContent';
import { useTimeEntry } from '../../../../hooks/useTimeEntries';

interface Props {
  entryId: string;
  title: string;
  children: (detail: Schemas['TimeEntryDetail']) => ReactNode;
}

/** Shows a screen with the loading or error state until `children` can render a whole screen for the entry. */
export function WithTimeEntry({ entryId, title, children }: Props) {
  const query = useTimeEntry(entryId);
  if (query.data && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
