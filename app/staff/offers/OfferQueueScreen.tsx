import { useTranslation } from 'react-i18next';

import type { OfferQueue } from '@/api/generated/endpoints';
import { useOfferQueuePagesInfiniteQuery } from '@/api/offers';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { StaffOfferRow } from './StaffOfferRow';
import { FilterChips } from '../FilterChips';

const QUEUES: OfferQueue[] = ['pricing', 'pickup', 'payouts', 'all'];

export function OfferQueueScreen({ navigation, route }: ScreenProps<'StaffOffers'>) {
  const { t } = useTranslation();
  const queue = QUEUES.find((name) => name === route.params?.queue) ?? 'pricing';
  const query = useOfferQueuePagesInfiniteQuery(queue);

  return (
    <Screen
      title={t('sell.staff.queue.title')}
      isScrollable={false}
      headerContent={
        <FilterChips
          values={QUEUES}
          selectedValue={queue}
          getLabel={(value) => t(`sell.staff.queue.${value}.label`)}
          onSelect={(value) => navigation.setParams({ queue: value })}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(offer) => (
          <StaffOfferRow offer={offer} onPress={() => navigation.navigate('StaffOffer', { offerId: offer.id })} />
        )}
        emptyState={
          <EmptyState
            icon="tag-check-outline"
            title={t(`sell.staff.queue.${queue}.emptyTitle`)}
            message={t(`sell.staff.queue.${queue}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
