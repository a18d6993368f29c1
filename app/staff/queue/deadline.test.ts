import '@/locales';

import { describeDeadline, formatCutoff } from './deadline';

const NOW = new Date('2027-01-12T10:00:00');

test.each([
  ['2027-01-09T18:00:00', '2 days late', 'error'],
  ['2027-01-12T06:30:00', '3 hr late', 'error'],
  ['2027-01-12T09:56:00', '4 min late', 'error'],
  ['2027-01-12T10:00:00', '1 min late', 'error'],
  ['2027-01-12T10:17:30', '18 min left', 'primary'],
  ['2027-01-12T14:00:00', 'By 2\u00a0pm', 'info'],
  ['2027-01-12T14:30:00', 'By 2:30\u00a0pm', 'info'],
  ['2027-01-13T08:30:00', 'Tomorrow', 'neutral'],
  ['2027-01-21T18:00:00', 'Jan 21', 'neutral'],
])('a deadline of %s reads "%s" at 10 am on January 12', (dueAt, label, tone) => {
  expect(describeDeadline(new Date(dueAt), NOW)).toEqual({ label, tone });
});

test.each([
  ['2027-01-12T14:00:00', '2\u00a0pm'],
  ['2027-01-13T14:00:00', 'Wed'],
])('a cutoff of %s reads "%s" on January 12', (cutoffAt, label) => {
  expect(formatCutoff(new Date(cutoffAt), NOW)).toBe(label);
});
