import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffOrderAction, StaffOrderDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SubmitError } from '@/components/form/SubmitError';
import { OrderRow } from '@/components/order/OrderRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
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

/** The frame of each staff action that needs input. It returns to the order once the action succeeds. */
export function ActionForm<Values extends FieldValues, Output>({
  order,
  action,
  form,
  buildQuestion,
  sendRequest,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);
  const isDestructive = DESTRUCTIVE_ACTIONS.includes(action);
  const label = t(`orders.staff.action.${action}.label`);

  const submit = form.handleSubmit(async (values) => {
    const labels = { confirmLabel: t('orders.staff.confirm.label'), cancelLabel: t('orders.staff.confirm.back') };
    if (buildQuestion && !(await confirm({ ...buildQuestion(values), ...labels, isDestructive }))) return;
    try {
      await sendRequest(values);
      showToast(t(`orders.staff.action.${action}.done`));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return (
    <Screen
      title={t('orders.numberedTitle', { number: order.number })}
      footer={
        <>
          <SubmitError control={form.control} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={label}
            onPress={submit}
            isLoading={isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      <OrderRow order={order} description={joinDetails(order.buyer_name, t(`orders.status.${order.status}`))} />
      <Card title={label}>
        <Text color="textSecondary">{t(`orders.staff.explanation.${action}`)}</Text>
        {children}
      </Card>
    </Screen>
  );
}
