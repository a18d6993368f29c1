import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ScreenProps } from '@/utils/routes';

import { CheckoutWizard } from './CheckoutWizard';
import { OfflineCheckout } from './OfflineCheckout';
import { FailedDeposit, UNAVAILABLE_CODES, UnavailableVehicle, UnconfirmedOrder } from './Outcomes';
import { useCheckout } from './useCheckout';
import { useOrderSubmission } from './useOrderSubmission';

export function CheckoutScreen(props: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const checkout = useCheckout(props);
  const { previewQuery } = checkout;
  const submission = useOrderSubmission(previewQuery.refetch);
  const { failure, isSubmitting } = submission;

  if (failure?.kind === 'deposit') {
    const failedAttempt = { card: checkout.cardForm.getValues(), error: failure.error };
    const openOrder = () => submission.openOrder(failure.order.id);
    return <FailedDeposit order={failure.order} failedAttempt={failedAttempt} onDone={openOrder} />;
  }
  if (failure?.kind === 'unknown') {
    return <UnconfirmedOrder isRetrying={isSubmitting} onRetry={() => submission.submitOrder(failure.request)} />;
  }

  // While the order is being placed, the preview can report the buyer's own reservation.
  const errors = isSubmitting ? [] : [failure?.error, previewQuery.error];
  const unavailableCode = UNAVAILABLE_CODES.find((code) => errors.some((error) => hasErrorCode(error, code)));
  if (unavailableCode) return <UnavailableVehicle code={unavailableCode} vehicleId={checkout.vehicleId} />;
  if (isOffline && !previewQuery.data) return <OfflineCheckout vehicleId={checkout.vehicleId} />;

  // `data` keeps the previous figures on screen while those of another trade-in load.
  return (
    <QueryScreen
      query={{ ...previewQuery, currentData: previewQuery.data }}
      title={t('checkout.title')}
      skeleton={<FormSkeleton />}
    >
      {(preview) => <CheckoutWizard checkout={checkout} preview={preview} submission={submission} />}
    </QueryScreen>
  );
}
