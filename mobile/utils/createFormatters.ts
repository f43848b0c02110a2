import {
  formatSpec,
  MINUTE_MS,
  normalizeDigits,
  type Language,
  type MeasurementSpec,
  type Translations,
} from '@topstitch/domain';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** An ISO 8601 timestamp or a Unix time in milliseconds. */
type Time = string | number;
type NamedRow = { translations: Translations } & (
  { name: string } | { label: string } | { point: string }
);

export interface Formatters {
  formatCount(count: number): string;
  /** `7.0` */
  formatDecimal(value: number): string;
  /** `7.0%`, or a dash for null. */
  formatPercent(percent: number | null): string;
  /** Formats a `YYYY-MM-DD` date, by default as its day and month. */
  formatDate(date: string, options?: Intl.DateTimeFormatOptions): string;
  /** The factory's wall-clock time, preceded by the date when that is not today. */
  formatTime(time: Time): string;
  formatDateTime(time: Time): string;
  formatDuration(durationMs: number): string;
  /** The factory's translation of a defect type, marker or point, or else its own name. */
  formatName(row: NamedRow | undefined): string;
  /** `21 ± ½ in`, with the numbers left-to-right in every language. */
  formatSpecWithUnit(spec: MeasurementSpec): string;
  /** Joins the parts that are present with a middle dot, in reading order. */
  joinDetails(...parts: (string | false | null | undefined)[]): string;
}

interface FormatterOptions {
  t: TFunction<'common'>;
  language: Language;
  direction: 'ltr' | 'rtl';
  utcOffsetMinutes: number;
  /** The factory's calendar date, `YYYY-MM-DD`. */
  currentDate: string;
}

function getUntranslatedName(row: NamedRow): string {
  if ('name' in row) return row.name;
  return 'label' in row ? row.label : row.point;
}

/** Hermes on iOS ignores the numbering system that a locale tag requests. */
function normalizeNumerals(text: string): string {
  return normalizeDigits(text).replaceAll('٫', '.').replaceAll('٬', ',');
}

/** Adds the offset itself, because Hermes does not support time zones on every iOS version. */
export function getFactoryTime(
  time: Time,
  utcOffsetMinutes: number,
): { date: string; timeOfDay: string } {
  const isoTime = new Date(new Date(time).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: isoTime.slice(0, 10), timeOfDay: isoTime.slice(11, 16) };
}

export function createFormatters({
  t,
  language,
  direction,
  utcOffsetMinutes,
  currentDate,
}: FormatterOptions): Formatters {
  // Every language uses ASCII digits, as tapes, labels and the keypad do.
  const locale = `${language}-u-nu-latn`;
  const countFormat = new Intl.NumberFormat(locale);
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const formatDate: Formatters['formatDate'] = (
    date,
    options = { day: 'numeric', month: 'short' },
  ) => normalizeNumerals(parseISO(date).toLocaleDateString(locale, options));

  function formatDateTime(time: Time): string {
    const { date, timeOfDay } = getFactoryTime(time, utcOffsetMinutes);
    return `${formatDate(date)} ${timeOfDay}`;
  }

  return {
    formatDate,
    formatDateTime,
    formatCount: (count) => normalizeNumerals(countFormat.format(count)),
    formatDecimal: (value) => normalizeNumerals(decimalFormat.format(value)),
    formatPercent: (percent) =>
      percent === null
        ? '–'
        : t('percent', { value: normalizeNumerals(decimalFormat.format(percent)) }),
    formatName: (row) => (row ? (row.translations[language] ?? getUntranslatedName(row)) : ''),

    formatTime(time) {
      const { date, timeOfDay } = getFactoryTime(time, utcOffsetMinutes);
      return date === currentDate ? timeOfDay : formatDateTime(time);
    },

    formatDuration(durationMs) {
      const totalMinutes = Math.max(Math.floor(durationMs / MINUTE_MS), 0);
      const days = Math.floor(totalMinutes / (24 * 60));
      const hours = Math.floor(totalMinutes / 60) % 24;
      const minutes = totalMinutes % 60;
      if (days > 0) {
        return hours > 0 ? t('duration.daysHours', { days, hours }) : t('duration.days', { days });
      }
      if (hours > 0) {
        return minutes > 0
          ? t('duration.hoursMinutes', { hours, minutes })
          : t('duration.hours', { hours });
      }
      return t('duration.minutes', { minutes });
    },

    formatSpecWithUnit(spec) {
      const numbers = direction === 'ltr' ? formatSpec(spec) : `\u2066${formatSpec(spec)}\u2069`;
      return `${numbers} ${t(`units.${spec.unit}`)}`;
    },

    joinDetails(...parts) {
      const presentParts = parts.filter(Boolean);
      if (direction === 'ltr') return presentParts.join(' · ');
      // A right-to-left mark sets the line's direction; isolates keep each code in its own order.
      return `\u200f${presentParts.map((part) => `\u2068${part}\u2069`).join(' · ')}`;
    },
  };
}
