const DATE_STYLES = {
  /** Saturday, January 23 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sat, January 23 */
  shortWeekdayMonthDay: { weekday: 'short', month: 'long', day: 'numeric' },
  /** Jan 23 */
  shortMonthDay: { month: 'short', day: 'numeric' },
  /** Jan 23, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Saturday, January 23, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/**
 * An `Intl.DateTimeFormat` is slow to construct and keeps the time zone of its construction. These
 * are cached and work in UTC on local calendar values, so they stay correct after travel.
 */
export function createDateFormatters(languageTag: string, uses24HourClock: boolean) {
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  function formatInUtc(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const format =
      formats.get(options) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formats.set(options, format);
    return format.format(epochMs);
  }

  return {
    /** Formats `localDate` (YYYY-MM-DD) as a standalone label, which starts with a capital. */
    formatDate(localDate: string, style: DateStyle): string {
      const text = formatInUtc(Date.parse(localDate), DATE_STYLES[style]);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },

    formatTimeOfDay(timestamp: string): string {
      const time = new Date(timestamp);
      const text = formatInUtc(
        Date.UTC(1970, 0, 1, time.getHours(), time.getMinutes()),
        timeOptions,
      );
      // The bundled fonts lack U+202F, which precedes AM and PM.
      return text.replaceAll('\u202f', '\u00a0');
    },
  };
}
