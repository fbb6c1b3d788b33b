import { toUtcMidnight, type Instant } from './date';

const dateStyles = {
  /** 15 */
  day: { day: 'numeric' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** 15 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 15 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** Fri 15 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 15 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 15 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

export interface FormatSettings {
  languageTag: string;
  uses24HourClock: boolean;
  timeZone: string;
  currency: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats minutes as 32:15. */
export function formatDuration(minutes: number) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Uses only the parts of Intl that Hermes has on both platforms, and constructs each format once. */
export function createFormatter(settings: FormatSettings) {
  const { languageTag, uses24HourClock, timeZone, currency } = settings;
  const timeStyle: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hour12: true };
  const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

  function formatInZone(instant: Instant, style: DateStyle | 'time', zone: string) {
    const key = `${style} ${zone}`;
    const options = style === 'time' ? timeStyle : dateStyles[style];
    const format =
      dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: zone });
    dateTimeFormats.set(key, format);
    return format.format(new Date(instant));
  }

  const formatDate = (date: string, style: DateStyle = 'dayMonth') =>
    formatInZone(toUtcMidnight(date), style, 'UTC');
  const formatTime = (instant: Instant) => formatInZone(instant, 'time', timeZone);

  /** Formats an inclusive range, naming a shared month once: "11 – 17 January" or "January 11 – 17". */
  function formatDateRange(from: string, to: string, style: 'dayMonth' | 'dayMonthShort' = 'dayMonth') {
    const [fromText, toText] = [formatDate(from, style), formatDate(to, style)];
    if (from === to) return fromText;
    if (from.slice(0, 7) !== to.slice(0, 7)) return `${fromText} – ${toText}`;
    // Taken from the full date, so that German keeps the dot of "11.".
    const leadingDay = /^\d+\.?/.exec(fromText)?.[0];
    return leadingDay ? `${leadingDay} – ${toText}` : `${fromText} – ${formatDate(to, 'day')}`;
  }

  return {
    ...settings,
    formatDate,
    formatDateRange,
    formatTime,
    formatTimeRange: (start: Instant, end: Instant) => `${formatTime(start)} – ${formatTime(end)}`,
    /** Formats HH:mm in the user's clock style. */
    formatTimeOfDay: (timeOfDay: string) => formatInZone(`2000-01-01T${timeOfDay}:00Z`, 'time', 'UTC'),
    formatDateTime: (instant: Instant) =>
      `${formatInZone(instant, 'short', timeZone)}, ${formatTime(instant)}`,
    /** Uses a minus sign, which is as wide as a digit, in place of Intl's hyphen. */
    formatMoney: (cents: number) => moneyFormat.format(cents / 100).replace('-', '−'),
    formatNumber: (value: number) => numberFormat.format(value),
    /** Formats 0.27 as 27%. */
    formatPercent: (ratio: number) => percentFormat.format(ratio),
  };
}
