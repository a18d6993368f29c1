import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

type DateInput = Date | string;

// The no-break space keeps "AM" on the line of its time.
const TIME_PATTERN = 'h:mm\u00a0a';

/** `new Date('2027-01-21')` is midnight UTC, which is the day before in the US; `parseISO` reads it as local. */
function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** "Thu, Jan 21", with the year when it is not the current one. */
export function formatDate(value: DateInput): string {
  const date = parseDate(value);
  return format(date, isThisYear(date) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "9:41 AM" */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), TIME_PATTERN);
}

/** "Jan 12, 9:41 AM", with the year when it is not the current one. */
export function formatDateTime(value: DateInput): string {
  const date = parseDate(value);
  return format(date, isThisYear(date) ? `MMM d, ${TIME_PATTERN}` : `MMM d, yyyy, ${TIME_PATTERN}`);
}

/** "0:42" */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
