import { useNavigation } from '@react-navigation/native';

import { useListOffersQuery } from '@/api/generated/endpoints';
import { OfferRow } from '@/components/offer/OfferRow';

const RECENT_OFFER_COUNT = 20;

/** The buyer's trade-in requests that cannot be selected yet, because they await a price or an answer. */
export function PendingTrades() {
  const navigation = useNavigation();
  const offers = useListOffersQuery({ limit: RECENT_OFFER_COUNT }).data?.items ?? [];

  return offers
    .filter(({ kind, status }) => kind === 'trade' && (status === 'submitted' || status === 'offered'))
    .map((offer) => (
      <OfferRow key={offer.id} offer={offer} onPress={() => navigation.navigate('Offer', { offerId: offer.id })} />
    ));
}
