import { getStartOfDay } from '../services/rides/calendarDays';
import type { Timestamp } from '../types/scooter';

const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

export interface DateFormatter {
  /** "08:12" or "8:12 AM". */
  formatTime: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday", the weekday within the last week, otherwise the date. */
  formatDay: (timestamp: Timestamp) => string;
  /** "Sunday, 16:20". */
  formatDayWithTime: (timestamp: Timestamp) => string;
  /** "M" for a Monday. */
  formatWeekdayInitial: (timestamp: Timestamp) => string;
}

/** Counts local calendar days. Rounding absorbs the 23- and 25-hour days of daylight saving. */
export function getDaysAgo(timestamp: Timestamp): number {
  return Math.round((getStartOfDay(Date.now()) - getStartOfDay(timestamp)) / MS_PER_DAY);
}

function getHourOptions(uses24hourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24hourClock === null) return { hour: 'numeric' };
  return uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
}

export function createDateFormatter(
  languageTag: string,
  uses24hourClock: boolean | null,
  dayNames: { today: string; yesterday: string },
): DateFormatter {
  /** Creating an Intl.DateTimeFormat is slow, so each is created on first use. */
  function createFormat(options: Intl.DateTimeFormatOptions): (timestamp: Timestamp) => string {
    let dateTimeFormat: Intl.DateTimeFormat | undefined;
    return (timestamp) => {
      dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, options);
      return dateTimeFormat.format(timestamp);
    };
  }

  const formatTime = createFormat({ ...getHourOptions(uses24hourClock), minute: '2-digit' });
  const formatWeekday = createFormat({ weekday: 'long' });
  const formatDate = createFormat({ day: 'numeric', month: 'short' });
  const formatDateWithYear = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });

  function formatDay(timestamp: Timestamp): string {
    const daysAgo = getDaysAgo(timestamp);
    if (daysAgo === 0) return dayNames.today;
    if (daysAgo === 1) return dayNames.yesterday;
    if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return formatWeekday(timestamp);
    const isCurrentYear = new Date(timestamp).getFullYear() === new Date().getFullYear();
    return isCurrentYear ? formatDate(timestamp) : formatDateWithYear(timestamp);
  }

  return {
    formatTime,
    formatDay,
    formatDayWithTime: (timestamp) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    formatWeekdayInitial: createFormat({ weekday: 'narrow' }),
  };
}
