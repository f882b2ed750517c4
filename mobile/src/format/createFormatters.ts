const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  weekdayOnly: { weekday: 'short' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** Takes `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, and shows it as written, in no time zone. */
  formatDate: (localDateTime: string, style?: DateStyle) => string;
  formatDateRange: (startDate: string, endDate: string, style?: 'short' | 'medium') => string;
  /** Takes `HH:mm` or `YYYY-MM-DDTHH:mm`. */
  formatTime: (time: string) => string;
  formatNumber: (value: number, maxFractionDigitCount?: number) => string;
  formatByteCount: (byteCount: number) => string;
}

export function createFormatters(locale: string): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  // Hermes ignores the locale's hour cycle under `timeStyle`.
  const hourCycle = /-hc-(h12|h23)/.exec(locale)?.[1];
  const styles: Record<DateStyle, Intl.DateTimeFormatOptions> = hourCycle
    ? {
        ...DATE_STYLES,
        time: {
          hour: hourCycle === 'h12' ? 'numeric' : '2-digit',
          minute: '2-digit',
          hourCycle: hourCycle as 'h12' | 'h23',
        },
      }
    : DATE_STYLES;

  function formatDate(localDateTime: string, style: DateStyle = 'medium'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...styles[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return dateFormats[style].format(
      new Date(localDateTime.includes('T') ? `${localDateTime}:00Z` : localDateTime),
    );
  }

  function formatNumber(value: number, maxFractionDigitCount = 0): string {
    return value.toLocaleString(locale, { maximumFractionDigits: maxFractionDigitCount });
  }

  return {
    formatDate,
    formatNumber,
    formatTime: time => formatDate(`2000-01-01T${time.slice(-5)}`, 'time'),
    formatDateRange(startDate, endDate, style = 'medium') {
      const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : style;
      return startDate === endDate
        ? formatDate(endDate, style)
        : `${formatDate(startDate, startStyle)} – ${formatDate(endDate, style)}`;
    },
    formatByteCount(byteCount) {
      const unitIndex = Math.min(
        BYTE_UNITS.length - 1,
        Math.floor(Math.log2(Math.max(1, byteCount)) / 10),
      );
      return `${formatNumber(byteCount / 1024 ** unitIndex, 1)} ${BYTE_UNITS[unitIndex]}`;
    },
  };
}
