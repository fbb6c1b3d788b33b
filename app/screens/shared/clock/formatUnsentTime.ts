import type { UnsentTime } from '../../../store/clockQueue/selectors';
import type { Formatter } from '../../../utils/formatter';

/** Formats "Fri 15 Jan, 17:56 – 02:03 · Harbor Bar". A time without a clock-out shows only its start. */
export function formatUnsentTime({ clockInAt, clockOutAt, venueName }: UnsentTime, formatter: Formatter) {
  const end = clockOutAt ? ` – ${formatter.formatTime(clockOutAt)}` : '';
  return `${formatter.formatDateTime(clockInAt)}${end} · ${venueName}`;
}
