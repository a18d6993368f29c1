import { CommonActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown } from '@/api/errors';
import { type CardInput, type OrderCreate, type OrderDetail, useCreateOrderMutation } from '@/api/generated/endpoints';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/store/hooks';
import { payDeposit } from '@/store/sensitiveRequests';

type OrderRequest = { orderCreate: OrderCreate; card?: CardInput };

type Failure =
  | { kind: 'rejected'; error: unknown; expectedDueCents: number }
  | { kind: 'unknown'; request: OrderRequest }
  | { kind: 'deposit'; error: unknown; order: OrderDetail };

export type OrderSubmission = ReturnType<typeof useOrderSubmission>;

/** Places the order, charges its deposit, and opens it. `onRejected` reloads what may have changed. */
export function useOrderSubmission(onRejected: () => Promise<unknown>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createOrder] = useCreateOrderMutation();
  // One key serves every attempt, so a retry after a lost reply receives the order that already exists.
  const [idempotencyKey] = useState(randomUUID);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  function openOrder(orderId: string) {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Order', params: { orderId } }],
      }),
    );
  }

  async function placeOrder(request: OrderRequest): Promise<Failure | undefined> {
    const { orderCreate, card } = request;
    const { data: order, error } = await createOrder({ 'Idempotency-Key': idempotencyKey, orderCreate });
    if (!order) {
      if (isOutcomeUnknown(error)) return { kind: 'unknown', request };
      await onRejected();
      return { kind: 'rejected', error, expectedDueCents: orderCreate.expected_due_cents };
    }
    try {
      if (card && order.allowed_actions.includes('pay_deposit')) await dispatch(payDeposit(order.id, card));
    } catch (depositError) {
      return { kind: 'deposit', error: depositError, order };
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    showToast(t('checkout.placed'));
    openOrder(order.id);
  }

  async function submitOrder(request: OrderRequest) {
    setIsSubmitting(true);
    setFailure(await placeOrder(request));
    setIsSubmitting(false);
  }

  return { isSubmitting, failure, submitOrder, openOrder };
}
