import type { ComponentProps } from 'react';

import { QueryView } from '../../../../components/QueryView';
import { ScrollContent } from '../../../../components/ScrollContent';
import { isRefusal } from '../../../../api/errors';

/** A QueryView whose data brings its own scrolling list; the skeleton and the error get a ScrollContent. */
export function HoursQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>) {
  const { data, error, refetch } = props.query;
  if (data !== undefined && !isRefusal(error)) return props.children(data);
  return (
    <ScrollContent>
      <QueryView {...props} query={{ data: undefined, error, refetch }} />
    </ScrollContent>
  );
}
