import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { getOfferStage, isOfferClosed } from '@/components/offer/offerStage';
import { Row } from '@/components/Stack';
import { useAppDispatch } from '@/store/hooks';
import { formatCents } from '@/utils/money';

import { useOfferAnswers } from './useOfferAnswers';
import { findMissingStep, type PaperworkStep } from '../paperwork/steps';
import { startDraftFromOffer } from '../wizard/draftThunks';

type PrimaryAction = 'answer' | 'shop' | 'request_again' | PaperworkStep;

export function findPrimaryAction(offer: OfferDetail): PrimaryAction | undefined {
  if (offer.allowed_actions.includes('accept')) return 'answer';
  if (getOfferStage(offer) === 'credit') return 'shop';
  return isOfferClosed(offer) ? 'request_again' : findMissingStep(offer);
}

export function OfferFooter({ offer, action }: { offer: OfferDetail; action: PrimaryAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { accept, decline, pendingAnswer } = useOfferAnswers(offer);

  function requestAgain() {
    dispatch(startDraftFromOffer(offer));
    // The wizard may be open beneath this screen, and two copies would both upload the draft's photos.
    navigation.navigate('SellWizard', undefined, { pop: true });
  }

  switch (action) {
    case 'answer':
      return (
        <Row>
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
            style={styles.accept}
          />
        </Row>
      );
    case 'shop':
      return (
        <Button
          label={t('sell.offer.shop')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home', { screen: 'Shop' }))}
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

const styles = StyleSheet.create({
  accept: { flex: 1 },
});
