import { useTranslation } from 'react-i18next';

import type { PayoutDetail, PayoutStatus } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

const STATUS_STYLES: Record<PayoutStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'calendar-clock', tone: 'info' },
  confirming: { icon: 'progress-clock', tone: 'info' },
  sent: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

export function PayoutsCard({ payouts }: { payouts: PayoutDetail[] }) {
  const { t } = useTranslation();
  if (payouts.length === 0) return null;
  return (
    <Card title={t('sell.payouts.title')}>
      {payouts.map(({ id, kind, status, amount_cents, send_on }) => (
        <InfoRow
          key={id}
          {...STATUS_STYLES[status]}
          title={t(`sell.payouts.kind.${kind}`, { amount: formatCents(amount_cents) })}
          description={t(`sell.payouts.status.${status}`, { date: formatDate(send_on) })}
        />
      ))}
    </Card>
  );
}
