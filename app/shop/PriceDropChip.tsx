import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { StatusChip } from '@/components/StatusChip';
import { formatCents } from '@/utils/money';

/** Renders nothing unless the vehicle is for sale below the price at which it was listed. */
export function PriceDropChip({ vehicle: { status, price_cents, listed_price_cents } }: { vehicle: VehicleSummary }) {
  const { t } = useTranslation();
  const dropCents = (listed_price_cents ?? price_cents) - price_cents;
  if (status !== 'listed' || dropCents <= 0) return null;
  return <StatusChip label={t('shop.priceDrop', { amount: formatCents(dropCents) })} tone="primary" />;
}
