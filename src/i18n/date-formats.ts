import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/es';
import { countDaysBetween, TIME_FORMAT } from '../utils/dates';

type DateStyle =
  | 'short'
  | 'long'
  | 'weekdayShort'
  | 'weekdayLong'
  | 'withYear'
  | 'monthYear'
  | 'month'
  | 'day';

// A line can break after a dash even before a no-break space, unless a word joiner follows it.
const RANGE_SEPARATOR = '\u00a0–\u2060\u00a0';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats YYYY-MM-DD dates, HH:mm times and weekday numbers, which have no time zone. */
export function createDateFormats(t: TFunction, language: string) {
  const parseTime = (time: string) =>
    moment.utc(time, TIME_FORMAT).locale(language);

  /** "Jan 13", "January 13", "Wed, Jan 13", "Wednesday, January 13", "Jan 13, 2027", … */
  function formatDate(date: string, style: DateStyle = 'long'): string {
    const text = moment
      .utc(date)
      .locale(language)
      .format(t(`common.dateFormats.${style}`));
    return capitalizeText(text.replaceAll('.', ''));
  }

  /** "4:00 PM" */
  function formatLocalTime(time: string): string {
    return parseTime(time).format(t('common.timeFormats.full'));
  }

  /** "4:00" */
  function formatShortLocalTime(time: string): string {
    return parseTime(time).format(t('common.timeFormats.short'));
  }

  /** "4:00 – 5:00 PM" */
  function formatLocalTimeRange(startTime: string, endTime: string): string {
    const isSameMeridiem =
      startTime <= endTime && startTime < '12:00' === endTime < '12:00';
    const start = isSameMeridiem
      ? formatShortLocalTime(startTime)
      : formatLocalTime(startTime);
    return `${start}${RANGE_SEPARATOR}${formatLocalTime(endTime)}`;
  }

  /** "Monday", "Mon" or "Mondays" */
  function formatWeekday(
    weekday: number,
    style: 'long' | 'short' | 'plural' = 'long',
  ): string {
    const text = moment
      .utc()
      .locale(language)
      .day(weekday)
      .format(style === 'short' ? 'ddd' : 'dddd');
    const name = capitalizeText(text.replaceAll('.', ''));
    // The rule holds in both languages: Mondays, lunes, sábados.
    return style === 'plural' && !name.endsWith('s') ? `${name}s` : name;
  }

  /** "Today", "Yesterday", "Tomorrow", or date in style, with the year if it is not today's. */
  function formatDateFrom(
    date: string,
    today: string,
    style: DateStyle = 'long',
  ): string {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(
          date,
          moment.utc(date).isSame(moment.utc(today), 'year')
            ? style
            : 'withYear',
        );
    }
  }

  return {
    formatDate,
    formatDateFrom,
    formatLocalTime,
    formatShortLocalTime,
    formatLocalTimeRange,
    formatWeekday,
  };
}
