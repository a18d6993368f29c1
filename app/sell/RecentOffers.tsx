import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PageOfferSummary } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { OfferRow } from '@/components/offer/OfferRow';
import { RowsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';

type Props = { query: { currentData?: PageOfferSummary; error?: unknown; refetch: () => unknown } };

export function RecentOffers({ query: { currentData: page, error, refetch } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unloadedState = error ? <ErrorNotice error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={1} />;
  return (
    <>
      <Text variant="sectionTitle" role="heading">
        {t('sell.yourOffers')}
      </Text>
      {page?.items.map((offer) => (
        <OfferRow key={offer.id} offer={offer} onPress={() => navigation.navigate('Offer', { offerId: offer.id })} />
      )) ?? unloadedState}
      {page?.next_cursor && (
        <Button variant="text" label={t('sell.seeAllOffers')} onPress={() => navigation.navigate('Orders')} />
      )}
    </>
  );
}
