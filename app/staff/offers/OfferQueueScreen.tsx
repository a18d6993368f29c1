import { useTranslation } from 'react-i18next';

import type { OfferQueue } from '@/api/generated/endpoints';
import { useOfferQueuePagesInfiniteQuery } from '@/api/offers';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { StaffOfferRow } from './StaffOfferRow';

const QUEUES: OfferQueue[] = ['pricing', 'pickup', 'payouts', 'all'];

export function OfferQueueScreen({ navigation, route }: ScreenProps<'StaffOffers'>) {
  const { t } = useTranslation();
  const queue = QUEUES.find((each) => each === route.params?.queue) ?? 'pricing';
  const query = useOfferQueuePagesInfiniteQuery(queue);

  return (
    <Screen
      title={t('sell.staff.queue.title')}
      isScrollable={false}
      headerContent={
        <ChipRow>
          {QUEUES.map((each) => (
            <Chip
              key={each}
              label={t(`sell.staff.queue.${each}.label`)}
              isSelected={each === queue}
              onPress={() => navigation.setParams({ queue: each })}
            />
          ))}
        </ChipRow>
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
