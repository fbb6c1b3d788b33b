import type { ComponentProps } from 'react';

import { Text } from '../../../../components/Text';
import { useNow } from '../../../../hooks/useNow';
import { formatDuration } from '../../../../utils/formatter';

/** Shows the time since `startAt` as 3:24:08. It is its own component so that only this text renders every second. */
export function ElapsedTime({ startAt, ...textProps }: { startAt: string } & ComponentProps<typeof Text>) {
  const secondCount = Math.max(0, Math.floor((useNow(1000) - Date.parse(startAt)) / 1000));
  return (
    <Text role="timer" tabular {...textProps}>
      {`${formatDuration(Math.floor(secondCount / 60))}:${String(secondCount % 60).padStart(2, '0')}`}
    </Text>
  );
}
