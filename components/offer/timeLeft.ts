import { formatDuration } from 'date-fns/formatDuration';

const UNITS = ['days', 'hours', 'minutes'] as const;

/** Formats the largest `unitCount` units, as in "6 days 23 hours". Less than a minute counts as one. */
export function formatTimeLeft(totalSeconds: number, unitCount: number): string {
  const totalMinutes = Math.max(1, Math.floor(totalSeconds / 60));
  const totalHours = Math.floor(totalMinutes / 60);
  const duration = { days: Math.floor(totalHours / 24), hours: totalHours % 24, minutes: totalMinutes % 60 };
  const firstIndex = UNITS.findIndex((unit) => duration[unit] > 0);
  return formatDuration(duration, { format: UNITS.slice(firstIndex, firstIndex + unitCount) });
}

/** Negative once `deadline` has passed. */
export function calculateSecondsUntil(deadline: string): number {
  return (Date.parse(deadline) - Date.now()) / 1_000;
}
