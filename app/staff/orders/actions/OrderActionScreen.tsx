import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StaffOrderDetail, useGetStaffOrderQuery } from '@/api/generated/endpoints';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { DateForm } from './DateForm';
import { DocumentForm } from './DocumentForm';
import { ReasonForm, TitleSentForm } from './NoteForms';
import { PaymentForm } from './PaymentForm';
import { CompleteRefundForm, DeliveryForm } from './ReadingForms';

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

export type FormAction = keyof typeof FORMS;

export function OrderActionScreen({ route }: ScreenProps<'StaffOrderAction'>) {
  const { t } = useTranslation();
  const { orderId, action } = route.params;
  const query = useGetStaffOrderQuery({ orderId });

  return (
    <QueryScreen query={query} title={t(`orders.staff.action.${action}.label`)}>
      {(order) => <OrderSnapshotForm order={order} action={action} />}
    </QueryScreen>
  );
}

/** Keeps the order as it was when the form opened, so that the server refuses the action if a colleague got there first. */
function OrderSnapshotForm({ order, action }: { order: StaffOrderDetail; action: FormAction }) {
  const [openedOrder] = useState(order);
  return FORMS[action](openedOrder);
}
