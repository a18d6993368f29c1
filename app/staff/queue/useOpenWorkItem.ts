import { useNavigation } from '@react-navigation/native';

import type { WorkItem, WorkKind } from '@/api/generated/endpoints';

import type { OfferFormAction } from '../offers/OfferActionScreen';
import type { OrderFormAction } from '../orders/actions/OrderActionScreen';

// A kind is absent from these tables when it has no form, or when staff must choose between several actions.
const OFFER_FORM_BY_KIND: Partial<Record<WorkKind, OfferFormAction>> = {
  price_sale: 'price',
  price_trade: 'price',
  revise_trade: 'revise',
  send_lien_payoff: 'record_payout',
  send_refund: 'record_payout',
};
const ORDER_FORM_BY_KIND: Partial<Record<WorkKind, OrderFormAction>> = {
  record_funding: 'record_funding',
  schedule_delivery: 'schedule_delivery',
  deliver: 'record_delivery',
  send_title: 'record_title_sent',
};

/** Returns a function that opens the form that completes an item, or else the item's record. */
export function useOpenWorkItem(): (item: WorkItem) => void {
  const { navigate } = useNavigation();

  return ({ kind, target_type: targetType, target_id: id }) => {
    switch (targetType) {
      case 'offer': {
        const action = OFFER_FORM_BY_KIND[kind];
        return action ? navigate('StaffOfferAction', { offerId: id, action }) : navigate('StaffOffer', { offerId: id });
      }
      case 'order': {
        const action = ORDER_FORM_BY_KIND[kind];
        return action ? navigate('StaffOrderAction', { orderId: id, action }) : navigate('StaffOrder', { orderId: id });
      }
      case 'loan':
        return navigate('StaffLoan', { quoteId: id });
      case 'thread':
        return navigate('Thread', { threadRef: id });
    }
  };
}
