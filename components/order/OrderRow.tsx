import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus, OrderSummary } from '@/api/generated/endpoints';
import { StatusChip } from '@/components/StatusChip';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { formatVehicleTitle } from '@/utils/vehicles';

import { formatPaymentState } from './orderText';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'primary',
  paid: 'info',
  paperwork: 'info',
  scheduled: 'info',
  delivered: 'success',
  refund_requested: 'primary',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export const ORDER_STATUSES = Object.keys(STATUS_TONES) as OrderStatus[];

export function OrderStatusChips({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { status, delivery_date: deliveryDate } = order;
  let label: string = t(`orders.status.${status}`);
  if (status === 'paid') label = formatPaymentState(order) ?? label;
  if (status === 'scheduled' && deliveryDate) label = t('orders.arrives', { date: formatDate(deliveryDate) });

  return (
    <>
      <StatusChip label={label} tone={STATUS_TONES[status]} />
      {order.payment_state === 'refund_due' && (
        <StatusChip label={t('orders.paymentState.refund_due')} tone="primary" />
      )}
    </>
  );
}

type Props = { order: OrderSummary; description: string; status?: ReactNode; onPress?: () => void };

export function OrderRow({ order: { vehicle }, ...rowProps }: Props) {
  return (
    <ThumbnailRow
      photoKey={vehicle.photo_keys[0]}
      fallbackIcon={VEHICLE_TYPE_ICONS[vehicle.type]}
      title={formatVehicleTitle(vehicle)}
      {...rowProps}
    />
  );
}
