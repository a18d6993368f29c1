import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isOutcomeUnknown } from '@/api/errors';
import type { CardInput, OrderDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { useCountdown } from '@/hooks/useCountdown';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/store/hooks';
import { payDeposit } from '@/store/sensitiveRequests';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle } from '@/utils/vehicles';

import { CardFields, useCardForm } from './CardFields';
import type { CardValues } from './cardSchema';

type Props = {
  order: OrderDetail;
  /** The card and the error of an attempt that has just failed. */
  failedAttempt?: { card: CardValues; error: unknown };
  /** Called when the order has the answer: the deposit is paid or being confirmed, or the reservation has ended. */
  onDone: () => void;
};

/** The screen that charges the deposit of an unpaid order. */
export function DepositPayment({ order, failedAttempt, onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const form = useCardForm(failedAttempt?.card);
  const [error, setError] = useState(failedAttempt?.error);
  const [isPaying, setIsPaying] = useState(false);
  const hasCountdownEnded = useCountdown(Date.parse(order.payment_due_at)) === 0;
  const isExpired = hasCountdownEnded || hasErrorCode(error, 'reservation_expired');
  const amount = formatCents(order.deposit_cents);

  async function payWithCard(card: CardInput) {
    const isConfirmed = await confirm({
      title: t('checkout.deposit.dialogTitle', { amount }),
      message: t('checkout.deposit.dialogMessage', { lastDigits: card.number.slice(-4) }),
      confirmLabel: t('checkout.deposit.dialogConfirm'),
    });
    if (!isConfirmed) return;
    setError(undefined);
    setIsPaying(true);
    await dispatch(payDeposit(order.id, card)).then(onDone, setError);
    setIsPaying(false);
  }

  return (
    <Screen
      title={t('checkout.deposit.title')}
      footer={
        isExpired ? (
          <Button label={t('checkout.viewOrder')} onPress={onDone} />
        ) : (
          <Button
            icon="lock-outline"
            label={t('checkout.deposit.pay', { amount })}
            isLoading={isPaying}
            requiresNetwork
            onPress={form.handleSubmit(payWithCard)}
          />
        )
      }
    >
      <ThumbnailRow
        photoKey={order.vehicle.photo_keys[0]}
        title={formatVehicleTitle(order.vehicle)}
        description={t('checkout.deposit.share', { amount, total: formatCents(order.due_cents) })}
      />
      {isExpired ? (
        <Notice tone="error" message={t('checkout.deposit.expired')} />
      ) : (
        <>
          {isOutcomeUnknown(error) ? (
            <Notice tone="primary" message={t('checkout.deposit.noReply')} />
          ) : (
            <ErrorNotice error={error} />
          )}
          <Notice
            icon="timer-outline"
            message={t('checkout.deposit.heldUntil', { time: formatDateTime(order.payment_due_at) })}
          />
          <CardFields form={form} />
        </>
      )}
    </Screen>
  );
}
