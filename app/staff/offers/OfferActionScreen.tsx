import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StaffOfferDetail, useGetStaffOfferQuery } from '@/api/generated/endpoints';
import { QueryScreen } from '@/components/QueryScreen';
import type { ScreenProps } from '@/utils/routes';

import { type NoteAction, NoteForm } from './NoteForm';
import { PayoutForm } from './PayoutForm';
import { PriceForm } from './PriceForm';
import { RevisionForm } from './RevisionForm';
import { ShortfallForm } from './ShortfallForm';

export type OfferFormAction = NoteAction | 'price' | 'revise' | 'record_shortfall' | 'record_payout';

/** Keeps the offer as it was when the form opened, because the action's live update can arrive before its reply. */
function OfferSnapshotForm({ latestOffer, action }: { latestOffer: StaffOfferDetail; action: OfferFormAction }) {
  const [offer] = useState(latestOffer);
  switch (action) {
    case 'price':
      return <PriceForm offer={offer} />;
    case 'revise':
      return <RevisionForm offer={offer} />;
    case 'record_shortfall':
      return <ShortfallForm offer={offer} />;
    case 'record_payout':
      return <PayoutForm offer={offer} />;
    default:
      return <NoteForm offer={offer} action={action} />;
  }
}

export function OfferActionScreen({ route }: ScreenProps<'StaffOfferAction'>) {
  const { t } = useTranslation();
  const { offerId, action } = route.params;
  const query = useGetStaffOfferQuery({ offerId });
  return (
    <QueryScreen query={query} title={t(`sell.staff.action.${action}`)}>
      {(offer) => <OfferSnapshotForm latestOffer={offer} action={action} />}
    </QueryScreen>
  );
}
