import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import {
  type Address,
  type CardInput,
  useGetLatestFinanceApplicationQuery,
  usePreviewOrderQuery,
} from '@/api/generated/endpoints';
import { addressSchema, EMPTY_ADDRESS } from '@/components/form/addressSchema';
import { useCardForm } from '@/components/payment/CardFields';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/utils/routes';

import { resolvePayment, resolveStep, type StepName } from './steps';

const addressStepSchema = z.object({ address: addressSchema });

export type Checkout = ReturnType<typeof useCheckout>;

/** The state of every step. It lives above them, so going back loses nothing. */
export function useCheckout({ route, navigation }: ScreenProps<'Checkout'>) {
  const { vehicleId, step = 'address', tradeOfferId, paymentMethod = 'card', financeQuoteId } = route.params;
  const profile = useProfile();
  const addressForm = useForm({
    resolver: zodResolver(addressStepSchema),
    defaultValues: { address: { ...EMPTY_ADDRESS, name: profile?.name ?? '', zip: profile?.home_zip ?? '' } },
    mode: 'onTouched',
  });
  const cardForm = useCardForm();
  const [address, setAddress] = useState<Address>();
  const [card, setCard] = useState<CardInput>();

  const previewQuery = usePreviewOrderQuery(
    { orderPreviewRequest: { vehicle_id: vehicleId, trade_offer_id: tradeOfferId } },
    { refetchOnMountOrArgChange: true },
  );
  // The price or the stock can change while the buyer is on the financing screens.
  useEffect(() => navigation.addListener('focus', previewQuery.refetch), [navigation, previewQuery.refetch]);
  const applicationQuery = useGetLatestFinanceApplicationQuery(undefined, { skip: !financeQuoteId });
  const quote = applicationQuery.data?.application?.quotes.find(({ id }) => id === financeQuoteId);

  const draft = {
    address,
    isTradeUnavailable: hasErrorCode(previewQuery.error, 'trade_unavailable'),
    payment: resolvePayment(previewQuery.data, { method: paymentMethod, card, quote }),
  };
  const goToStep = (name: StepName) => navigation.setParams({ step: name });

  return {
    vehicleId,
    tradeOfferId,
    paymentMethod,
    draft,
    previewQuery,
    addressForm,
    cardForm,
    step: resolveStep(step, draft),
    goToStep,
    selectTrade: (id: string | undefined) => navigation.setParams({ step: 'trade', tradeOfferId: id }),
    selectPaymentMethod: (method: typeof paymentMethod) =>
      navigation.setParams({ step: 'payment', paymentMethod: method }),
    submitAddress: addressForm.handleSubmit((values) => {
      setAddress(values.address);
      // An edit from the review returns to it.
      goToStep(address && draft.payment ? 'review' : 'trade');
    }),
    submitCard: cardForm.handleSubmit((values) => {
      setCard(values);
      goToStep('review');
    }),
    openFinancing(amountCents: number) {
      navigation.navigate('CheckoutFinancing', { vehicleId, tradeOfferId, financeQuoteId, amountCents, address });
    },
  };
}
