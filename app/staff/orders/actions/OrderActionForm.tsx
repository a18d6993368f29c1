import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffOrderAction, StaffOrderDetail } from '@/api/generated/endpoints';
import { FormScreen } from '@/components/form/FormScreen';
import { OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { StepHeading } from '@/components/StepHeading';

import { DESTRUCTIVE_ACTIONS, formatActionLabel } from './orderActions';
import { AddressRow } from '../../AddressRow';

const ACTIONS_WITH_ADDRESS: StaffOrderAction[] = ['schedule_delivery', 'record_delivery', 'record_title_sent'];

type Props<Values extends FieldValues, Output> = {
  order: StaffOrderDetail;
  action: StaffOrderAction;
  form: UseFormReturn<Values, unknown, Output>;
  /** Given for an action that moves money or cannot be undone. */
  buildQuestion?: (values: Output) => { title: string; message?: string };
  sendRequest: (values: Output) => Promise<unknown>;
  children: ReactNode;
};

/** A `FormScreen` with the text of `action` and the order's summary, which opens the order. */
export function OrderActionForm<Values extends FieldValues, Output>({
  order,
  action,
  form,
  buildQuestion,
  sendRequest,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `popTo` replaces the form when the order's screen is not beneath it, so Back never returns to a stale form.
  const openOrder = () => navigation.dispatch(StackActions.popTo('StaffOrder', { orderId: order.id }));
  const label = formatActionLabel(order, action);
  const answerLabels = { confirmLabel: t('orders.staff.confirm.label'), cancelLabel: t('orders.staff.confirm.back') };

  return (
    <FormScreen<Values, Output, unknown>
      title={t('orders.numberedTitle', { number: order.number })}
      form={form}
      submitLabel={label}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      buildQuestion={buildQuestion && ((values) => ({ ...buildQuestion(values), ...answerLabels }))}
      sendRequest={sendRequest}
      successMessage={t(`orders.staff.action.${action}.done`)}
    >
      <OrderRow
        order={order}
        description={order.buyer_name ?? t('orders.staff.deletedBuyer')}
        status={<OrderStatusChips order={order} />}
        onPress={openOrder}
      />
      <StepHeading title={label} message={t(`orders.staff.explanation.${action}`)} />
      {children}
      {order.address && ACTIONS_WITH_ADDRESS.includes(action) && <AddressRow address={order.address} />}
    </FormScreen>
  );
}
