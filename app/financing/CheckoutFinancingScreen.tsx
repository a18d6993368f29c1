import type { ScreenProps } from '@/utils/routes';

import { FinancingFlow } from './FinancingFlow';

const PAYMENT_STEP_PROGRESS = { step: 3, stepCount: 4 };

/** Finds a quote for a purchase that is not yet an order, and hands it back to checkout. */
export function CheckoutFinancingScreen({ route, navigation }: ScreenProps<'CheckoutFinancing'>) {
  const { vehicleId, tradeOfferId, financeQuoteId, amountCents, address } = route.params;
  const choices = { vehicleId, tradeOfferId };
  return (
    <FinancingFlow
      purchase={{ reference: { vehicle_id: vehicleId, trade_offer_id: tradeOfferId }, amountCents, address }}
      selection={{
        initialQuoteId: financeQuoteId,
        progress: PAYMENT_STEP_PROGRESS,
        onSelect: ({ id }) =>
          navigation.popTo('Checkout', { ...choices, step: 'review', paymentMethod: 'financing', financeQuoteId: id }),
      }}
      onPurchaseChanged={() =>
        navigation.popTo('Checkout', { ...choices, step: 'payment', paymentMethod: 'financing' })
      }
      onPayByCard={() => navigation.popTo('Checkout', { ...choices, step: 'payment', paymentMethod: 'card' })}
    />
  );
}
