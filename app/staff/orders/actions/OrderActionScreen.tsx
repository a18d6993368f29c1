import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StaffOrderDetail, useGetStaffOrderQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { DateForm } from './DateForm';
import { DocumentForm } from './DocumentForm';
import { ReasonForm, TitleSentForm } from './NoteForms';
import { PaymentForm } from './PaymentForm';
import { CompleteRefundForm, DeliveryForm } from './ReadingForms';
import { UnavailableActionScreen } from '../../UnavailableActionScreen';

const FORMS = {
  record_transfer: (order) => <PaymentForm order={order} action="record_transfer" />,
  record_funding: (order) => <PaymentForm order={order} action="record_funding" />,
  record_shortfall: (order) => <PaymentForm order={order} action="record_shortfall" />,
  schedule_delivery: (order) => <DateForm order={order} action="schedule_delivery" />,
  extend_balance: (order) => <DateForm order={order} action="extend_balance" />,
  record_delivery: (order) => <DeliveryForm order={order} />,
  complete_refund: (order) => <CompleteRefundForm order={order} />,
  record_title_sent: (order) => <TitleSentForm order={order} />,
  reject_refund: (order) => <ReasonForm order={order} action="reject_refund" />,
  fail_trade_inspection: (order) => <ReasonForm order={order} action="fail_trade_inspection" />,
  cancel: (order) => <ReasonForm order={order} action="cancel" />,
  edit_documents: (order) => <DocumentForm order={order} />,
} satisfies Record<string, (order: StaffOrderDetail) => unknown>;

export type OrderFormAction = keyof typeof FORMS;

export function OrderActionScreen({ navigation, route }: ScreenProps<'StaffOrderAction'>) {
  const { t } = useTranslation();
  const { orderId, action } = route.params;
  const query = useGetStaffOrderQuery({ orderId });
  const title = t(`orders.staff.action.${action}.label`);
  const fallback = (
    <UnavailableActionScreen
      title={title}
      recordType="order"
      onOpenRecord={() => navigation.popTo('StaffOrder', { orderId })}
    />
  );

  return (
    <QueryScreen
      query={query}
      title={title}
      skeleton={<FormSkeleton fieldCount={3} />}
      notFoundMessage={t('staff.recordNotFound')}
    >
      {(order) => <OrderSnapshotForm latestOrder={order} action={action} fallback={fallback} />}
    </QueryScreen>
  );
}

type FormProps = { latestOrder: StaffOrderDetail; action: OrderFormAction; fallback: ReactNode };

/** Keeps the order as it was when the form opened, so that the server refuses the action if a colleague got there first. */
function OrderSnapshotForm({ latestOrder, action, fallback }: FormProps) {
  const [order] = useState(latestOrder);
  return order.staff_actions.includes(action) ? FORMS[action](order) : fallback;
}
