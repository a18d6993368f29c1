import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  type OfferDetail,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawOfferMutation,
} from '@/api/generated/endpoints';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/store/hooks';
import { formatCents } from '@/utils/money';

import { findMissingStep } from '../paperwork/steps';

type Answer = 'accept' | 'decline' | 'withdraw';

/** Each answer asks for confirmation, then sends itself and reports a failure. */
export function useOfferAnswers(offer: OfferDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm, showToast } = useFeedback();
  const [acceptOffer] = useAcceptOfferMutation();
  const [declineOffer] = useDeclineOfferMutation();
  const [withdrawOffer] = useWithdrawOfferMutation();
  const [pendingAnswer, setPendingAnswer] = useState<Answer | null>(null);
  const offerId = offer.id;
  const offerCents = offer.offer_cents ?? 0;

  async function sendAnswer(answer: Answer, message: string, send: () => Promise<unknown>) {
    const isConfirmed = await confirm({
      title: t(`sell.offer.${answer}.title`, { amount: formatCents(offerCents) }),
      message,
      confirmLabel: t(`sell.offer.${answer}.confirm`),
      isDestructive: answer !== 'accept',
    });
    if (!isConfirmed) return;
    setPendingAnswer(answer);
    await send().catch((error: unknown) => showToast(getErrorMessage(error)));
    setPendingAnswer(null);
  }

  function describeAcceptance() {
    const { shortfall_cents = 0, seller_payout_cents = 0 } = offer.proceeds ?? {};
    return shortfall_cents > 0
      ? t(`sell.offer.shortfallWarning.${offer.kind}`, { amount: formatCents(shortfall_cents) })
      : t(`sell.offer.accept.${offer.kind}`, { amount: formatCents(seller_payout_cents) });
  }

  async function acceptAndOpenPaperwork() {
    const acceptedOffer = await acceptOffer({ offerId, body: { expected_offer_cents: offerCents } }).unwrap();
    // A form opened with the stale offer would remount when the refetch adds its step number, and lose the focus.
    dispatch(api.util.updateQueryData('getOffer', { offerId }, () => acceptedOffer));
    const step = findMissingStep(acceptedOffer);
    if (step && acceptedOffer.kind === 'sell') navigation.navigate('OfferPaperwork', { offerId, step });
  }

  return {
    pendingAnswer,
    accept: () => sendAnswer('accept', describeAcceptance(), acceptAndOpenPaperwork),
    decline: () => sendAnswer('decline', t('sell.offer.decline.message'), () => declineOffer({ offerId }).unwrap()),
    withdraw: () => sendAnswer('withdraw', t('sell.offer.withdraw.message'), () => withdrawOffer({ offerId }).unwrap()),
  };
}
