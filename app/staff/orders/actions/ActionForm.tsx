import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffOrderAction, StaffOrderDetail } from '@/api/generated/endpoints';
import { FormScreen } from '@/components/form/FormScreen';
import { OrderRow } from '@/components/order/OrderRow';
import { StepHeading } from '@/components/StepHeading';
import { joinDetails } from '@/utils/text';

import { DESTRUCTIVE_ACTIONS } from './OrderActionButton';

type Props<Values extends FieldValues, Output> = {
  order: StaffOrderDetail;
  action: StaffOrderAction;
  form: UseFormReturn<Values, unknown, Output>;
  /** Given for an action that moves money or cannot be undone. */
  buildQuestion?: (values: Output) => { title: string; message?: string };
  sendRequest: (values: Output) => Promise<unknown>;
  children: ReactNode;
};

/** A `FormScreen` with the order's summary and the text of `action`. */
export function ActionForm<Values extends FieldValues, Output>({
  order,
  action,
  form,
  buildQuestion,
  sendRequest,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const label = t(`orders.staff.action.${action}.label`);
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
      <OrderRow order={order} description={joinDetails(order.buyer_name, t(`orders.status.${order.status}`))} />
      <StepHeading title={label} message={t(`orders.staff.explanation.${action}`)} />
      {children}
    </FormScreen>
  );
}
