import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StaffOfferDetail, useGetStaffOfferQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { type NoteAction, NoteForm } from './NoteForm';
import { PayoutForm } from './PayoutForm';
import { PriceForm } from './PriceForm';
import { RevisionForm } from './RevisionForm';
import { ShortfallForm } from './ShortfallForm';
import { UnavailableActionScreen } from '../UnavailableActionScreen';
import { findRecordablePayout } from './offerActions';

export type OfferFormAction = NoteAction | 'price' | 'revise' | 'record_shortfall' | 'record_payout';

type FormProps = { latestOffer: StaffOfferDetail; action: OfferFormAction; fallback: ReactNode };

/** Keeps the offer as it was when the form opened, because the action's live update can arrive before its reply. */
function OfferSnapshotForm({ latestOffer, action, fallback }: FormProps) {
  const [offer] = useState(latestOffer);
  if (action === 'record_payout') {
    const payout = findRecordablePayout(offer);
    return payout ? <PayoutForm offer={offer} payout={payout} /> : fallback;
  }
  if (!offer.allowed_actions.includes(action)) return fallback;
  switch (action) {
    case 'price':
      return <PriceForm offer={offer} />;
    case 'revise':
      return <RevisionForm offer={offer} />;
    case 'record_shortfall':
      return <ShortfallForm offer={offer} />;
    default:
      return <NoteForm offer={offer} action={action} />;
  }
}

export function OfferActionScreen({ navigation, route }: ScreenProps<'StaffOfferAction'>) {
  const { t } = useTranslation();
  const { offerId, action } = route.params;
  const query = useGetStaffOfferQuery({ offerId });
  const title = t(`sell.staff.action.${action}`);
  const fallback = (
    <UnavailableActionScreen
      title={title}
      recordType="offer"
      onOpenRecord={() => navigation.popTo('StaffOffer', { offerId })}
    />
  );
  return (
    <QueryScreen
      query={query}
      title={title}
      skeleton={<FormSkeleton fieldCount={3} />}
      notFoundMessage={t('staff.recordNotFound')}
    >
      {(offer) => <OfferSnapshotForm latestOffer={offer} action={action} fallback={fallback} />}
    </QueryScreen>
  );
}
