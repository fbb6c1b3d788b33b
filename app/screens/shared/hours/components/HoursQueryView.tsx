import type { ComponentProps, ReactNode } from 'react';

import { isRefusal } from '../../../../api/errors';
import { QueryView } from '../../../../components/QueryView';
import { ScrollContent } from '../../../../components/ScrollContent';

interface Props<Data> extends ComponentProps<typeof QueryView<Data>> {
  /** Shown above the skeleton and the error. */
  header?: ReactNode;
}

/** A QueryView whose data brings its own scrolling list; the skeleton and the error get a ScrollContent. */
export function HoursQueryView<Data>({ header, ...props }: Props<Data>) {
  const { data, error, refetch } = props.query;
  if (data !== undefined && !isRefusal(error)) return props.children(data);
  return (
    <ScrollContent>
      {header}
      <QueryView {...props} query={{ data: undefined, error, refetch }} />
    </ScrollContent>
  );
}
