import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Today", "Yesterday" or the date in dayPattern, with the year unless it is the current one. */
function formatRelativeDay(date: Date, now: Date, dayPattern: string): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(
        date,
        isSameYear(date, now) ? dayPattern : `${dayPattern} yyyy`,
      );
  }
}

/** Returns the local time, such as "19:05". */
export function formatTime(isoTimestamp: string): string {
  return format(new Date(isoTimestamp), 'HH:mm');
}

/** Returns "Today", "Yesterday" or "Thursday 7 January". */
export function formatDay(isoTimestamp: string, now = new Date()): string {
  return formatRelativeDay(new Date(isoTimestamp), now, 'EEEE d MMMM');
}

/** Returns "Today 19:05" or "7 Jan 20:12". */
export function formatTimestamp(
  isoTimestamp: string,
  now = new Date(),
): string {
  const day = formatRelativeDay(new Date(isoTimestamp), now, 'd MMM');
  return `${day} ${formatTime(isoTimestamp)}`;
}
