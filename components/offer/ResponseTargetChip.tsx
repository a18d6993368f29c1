import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import { useCountdown } from '@/hooks/useCountdown';

import { calculateSecondsUntil, formatTimeLeft } from './timeLeft';

/** How staff stand against the target time for pricing a request. */
export function ResponseTargetChip({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(Date.parse(dueAt));
  return secondsLeft > 0 ? (
    <StatusChip
      tone="primary"
      icon="clock-outline"
      label={t('sell.timeLeft', { duration: formatTimeLeft(secondsLeft, 1) })}
    />
  ) : (
    <StatusChip
      tone="error"
      icon="clock-alert-outline"
      label={t('sell.timeLate', { duration: formatTimeLeft(-calculateSecondsUntil(dueAt), 1) })}
    />
  );
}
