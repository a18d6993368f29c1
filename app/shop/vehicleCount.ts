import { t } from 'i18next';

import { formatNumber } from '@/utils/numbers';

// The API stops counting at this total.
const MAX_TOTAL_COUNT = 1_000;

export function formatVehicleCount(count: number): string {
  return t('shop.vehicleCount', { count, total: `${formatNumber(count)}${count >= MAX_TOTAL_COUNT ? '+' : ''}` });
}
