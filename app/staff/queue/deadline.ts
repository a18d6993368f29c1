import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { t } from 'i18next';

import type { Tone } from '@/constants/theme';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "2 pm" or "2:30 pm", with a no-break space */
function formatShortTime(date: Date): string {
  return format(date, date.getMinutes() === 0 ? 'h\u00a0aaa' : 'h:mm\u00a0aaa');
}

/** "2 pm" for a cutoff on the day of `now`, and otherwise its weekday, such as "Mon" */
export function formatCutoff(cutoffAt: Date, now: Date): string {
  return differenceInCalendarDays(cutoffAt, now) === 0 ? formatShortTime(cutoffAt) : format(cutoffAt, 'EEE');
}

function formatLateness(minuteCount: number): string {
  if (minuteCount < MINUTES_PER_HOUR) return t('staff.deadline.minutesLate', { count: Math.max(minuteCount, 1) });
  if (minuteCount < MINUTES_PER_DAY) {
    return t('staff.deadline.hoursLate', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return t('staff.deadline.daysLate', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
}

/** Returns a short label that grows more precise, and a tone that grows more urgent, as `dueAt` nears. */
export function describeDeadline(dueAt: Date, now: Date): { label: string; tone: Tone } {
  if (dueAt <= now) return { label: formatLateness(differenceInMinutes(now, dueAt)), tone: 'error' };

  const minutesLeft = differenceInMinutes(dueAt, now, { roundingMethod: 'ceil' });
  if (minutesLeft < MINUTES_PER_HOUR) {
    return { label: t('staff.deadline.minutesLeft', { count: minutesLeft }), tone: 'primary' };
  }
  const daysLeft = differenceInCalendarDays(dueAt, now);
  if (daysLeft === 0) return { label: t('staff.deadline.today', { time: formatShortTime(dueAt) }), tone: 'info' };
  return { label: daysLeft === 1 ? t('staff.deadline.tomorrow') : format(dueAt, 'MMM d'), tone: 'neutral' };
}
