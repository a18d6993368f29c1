import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { getOfferStage, isOfferClosed } from '@/components/offer/offerStage';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasSellDraft, selectSellDraft } from '@/store/sellDraftSlice';
import { formatCents } from '@/utils/money';
import { normalizeVin } from '@/utils/vin';

import { useOpenRouteParams } from '../useOpenRouteParams';
import { useOfferAnswers } from './useOfferAnswers';
import { findMissingStep, type PaperworkStep } from '../paperwork/steps';
import { startDraftFromOffer } from '../wizard/draftThunks';

type PrimaryAction = 'answer' | 'shop' | 'request_again' | 'return_to_order' | PaperworkStep;

export function findPrimaryAction(offer: OfferDetail, isOrderOpen: boolean): PrimaryAction | undefined {
  if (offer.allowed_actions.includes('accept')) return 'answer';
  if (getOfferStage(offer) === 'credit') return 'shop';
  if (isOfferClosed(offer)) return 'request_again';
  return findMissingStep(offer) ?? (offer.status === 'applied' && isOrderOpen ? 'return_to_order' : undefined);
}

export function OfferFooter({ offer, action }: { offer: OfferDetail; action: PrimaryAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const orderParams = useOpenRouteParams('Order');
  const hasDraft = useAppSelector(selectHasSellDraft);
  const draftVin = useAppSelector((state) => normalizeVin(selectSellDraft(state).values.vin));
  const { accept, decline, pendingAnswer } = useOfferAnswers(offer);

  function confirmDraftReplacement() {
    return confirm({
      title: t('sell.draft.replaceTitle'),
      message: t('sell.draft.replaceMessage'),
      confirmLabel: t('sell.draft.replace'),
      isDestructive: true,
    });
  }

  async function requestAgain() {
    if (draftVin !== offer.vin) {
      if (hasDraft && !(await confirmDraftReplacement())) return;
      dispatch(startDraftFromOffer(offer));
    }
    // The wizard may be open beneath this screen, and two copies would both upload the draft's photos.
    navigation.navigate('SellWizard', undefined, { pop: true });
  }

  switch (action) {
    case 'answer':
      return (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('sell.offer.decline.open')}
            onPress={decline}
            isDisabled={pendingAnswer !== null}
            requiresNetwork
          />
          <Button
            label={t('sell.offer.accept.open', { amount: formatCents(offer.offer_cents ?? 0) })}
            onPress={accept}
            isLoading={pendingAnswer === 'accept'}
            requiresNetwork
          />
        </ButtonRow>
      );
    case 'shop':
      return <TradeCreditButton offerId={offer.id} />;
    case 'return_to_order':
      return (
        <Button
          label={t('sell.offer.returnToOrder')}
          onPress={() => navigation.dispatch(StackActions.popTo('Order', orderParams))}
        />
      );
    case 'request_again':
      return <Button label={t('sell.offer.requestAgain')} onPress={requestAgain} />;
    default:
      return (
        <Button
          label={t(`sell.paperwork.${action}.open`)}
          onPress={() => navigation.navigate('OfferPaperwork', { offerId: offer.id, step: action })}
        />
      );
  }
}

/** A trade requested during checkout returns there, where the buyer's answers are still filled in. */
function TradeCreditButton({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkoutParams = useOpenRouteParams('Checkout');

  return checkoutParams ? (
    <Button
      label={t('sell.offer.returnToCheckout')}
      onPress={() => navigation.dispatch(StackActions.popTo('Checkout', { ...checkoutParams, tradeOfferId: offerId }))}
    />
  ) : (
    <Button
      label={t('sell.offer.shop')}
      onPress={() => navigation.dispatch(StackActions.popTo('Home', { screen: 'Shop' }))}
    />
  );
}
