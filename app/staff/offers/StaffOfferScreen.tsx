import { useTranslation } from 'react-i18next';

import { useGetStaffOfferQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MessageButton } from '@/components/MessageButton';
import { Notice } from '@/components/Notice';
import { DeductionsCard } from '@/components/offer/DeductionsCard';
import { HistoryFacts, IdentityFacts, UsageFacts } from '@/components/offer/OfferFacts';
import { isOfferClosed } from '@/components/offer/offerStage';
import { PayoutsCard } from '@/components/offer/PayoutsCard';
import { PhotoStrip } from '@/components/offer/PhotoStrip';
import { ProceedsCard } from '@/components/offer/ProceedsCard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { HistoryCard } from './HistoryCard';
import { SellerCard } from './SellerCard';
import { listFooterActions, StaffOfferFooter } from './StaffOfferFooter';
import { StaffOfferRow } from './StaffOfferRow';
import { ListingCard } from '../acquisitions/ListingCard';

export function StaffOfferScreen({ navigation, route }: ScreenProps<'StaffOffer'>) {
  const { t } = useTranslation();
  const { offerId } = route.params;
  const query = useGetStaffOfferQuery({ offerId });
  const title = t('sell.staff.title');

  return (
    <QueryScreen query={query} title={title} notFoundMessage={t('staff.recordNotFound')}>
      {(offer) => {
        const missingItems = offer.missing_requirements.map((requirement) =>
          t(`sell.staff.requirement.${requirement}`),
        );
        const isAwaitingPickup = offer.status === 'accepted';
        const cancelAction = offer.allowed_actions.find((action) => action === 'refuse' || action === 'reject');
        return (
          <Screen
            title={title}
            headerAction={<MessageButton threadRef={offer.id} recipient="customer" isCompact />}
            onRefresh={query.refetch}
            footer={listFooterActions(offer).length > 0 && <StaffOfferFooter offer={offer} />}
          >
            <StaffOfferRow offer={offer} />
            {offer.vin_format === 'off_road_or_imported' && (
              <Notice icon="flag-outline" message={t('sell.staff.unverifiedVinDetail')} />
            )}
            {missingItems.length > 0 && (
              <Notice
                tone="primary"
                icon="timer-sand"
                message={t('sell.staff.waitingFor', { items: missingItems.join(', ') })}
              />
            )}
            {offer.payouts.some(({ status }) => status === 'failed') && (
              <Notice tone="error" message={t('sell.staff.payout.failed')} />
            )}
            {offer.cancellation_note !== '' && <Notice icon="message-text-outline" message={offer.cancellation_note} />}
            {offer.collected_at !== null && <ListingCard offerId={offerId} />}
            {isAwaitingPickup && <SellerCard offer={offer} />}
            <PayoutsCard payouts={offer.payouts} />
            {!isOfferClosed(offer) && <ProceedsCard offer={offer} audience="staff" />}
            <DeductionsCard deductions={offer.deductions} />
            <Card title={t('sell.staff.description')}>
              <PhotoStrip photoKeys={offer.photo_keys} columnCount={2} />
              <IdentityFacts offer={offer} />
              <UsageFacts offer={offer} />
              <HistoryFacts offer={offer} />
            </Card>
            {!isAwaitingPickup && <SellerCard offer={offer} />}
            <HistoryCard offer={offer} />
            {cancelAction && (
              <Button
                variant="dangerText"
                label={t(`sell.staff.action.${cancelAction}`)}
                onPress={() => navigation.navigate('StaffOfferAction', { offerId, action: cancelAction })}
              />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
