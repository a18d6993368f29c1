import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '@/api/generated/endpoints';
import { MessageButton } from '@/components/MessageButton';
import { DeductionsCard } from '@/components/offer/DeductionsCard';
import { isOfferClosed } from '@/components/offer/offerStage';
import { PayoutsCard } from '@/components/offer/PayoutsCard';
import { ProceedsCard } from '@/components/offer/ProceedsCard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii } from '@/constants/theme';
import type { ScreenProps } from '@/utils/routes';

import { useOpenRouteParams } from '../useOpenRouteParams';
import { NextStepsCard } from './NextStepsCard';
import { OfferDetailsCards } from './OfferDetailsCards';
import { findPrimaryAction, OfferFooter } from './OfferFooter';
import { OfferHero } from './OfferHero';
import { OfferNotices } from './OfferNotices';
import { PaperworkCard } from './PaperworkCard';

export function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const { t } = useTranslation();
  const query = useGetOfferQuery({ offerId: route.params.offerId });
  const isOrderOpen = useOpenRouteParams('Order') !== undefined;
  const title = t('sell.offer.title');
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={300} radius={radii.card} />
      <SkeletonBlock height={140} radius={radii.card} />
    </Skeleton>
  );

  return (
    <QueryScreen query={query} title={title} skeleton={skeleton}>
      {(offer) => {
        const primaryAction = findPrimaryAction(offer, isOrderOpen);
        return (
          <Screen
            title={title}
            headerAction={<MessageButton threadRef={offer.id} isCompact />}
            onRefresh={query.refetch}
            footer={primaryAction && <OfferFooter offer={offer} action={primaryAction} />}
          >
            <OfferHero offer={offer} onDeadline={query.refetch} />
            <OfferNotices offer={offer} />
            <PayoutsCard payouts={offer.payouts} />
            <PaperworkCard offer={offer} />
            <DeductionsCard deductions={offer.deductions} />
            {!isOfferClosed(offer) && <ProceedsCard offer={offer} audience="seller" />}
            <NextStepsCard offer={offer} />
            <OfferDetailsCards offer={offer} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
