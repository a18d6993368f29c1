import { t } from 'i18next';

import type { StaffOrderAction, StaffOrderDetail } from '@/api/generated/endpoints';

export const DESTRUCTIVE_ACTIONS: StaffOrderAction[] = ['cancel', 'fail_trade_inspection', 'reject_refund'];

export function formatActionLabel(order: StaffOrderDetail, action: StaffOrderAction): string {
  return action === 'schedule_delivery' && order.delivery_date
    ? t('orders.staff.action.schedule_delivery.changeLabel')
    : t(`orders.staff.action.${action}.label`);
}
