import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type StaffOfferDetail,
  usePassOfferInspectionMutation,
  useStartOfferPickupMutation,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { formatActionLabel } from './offerActions';

// When two apply, the later one is the primary action.
const FOOTER_ACTIONS = ['price', 'record_shortfall', 'start_pickup', 'revise', 'pass_inspection'] as const;

type FooterAction = (typeof FOOTER_ACTIONS)[number] | 'record_payout';

export function listFooterActions(offer: StaffOfferDetail): FooterAction[] {
  if (offer.recordable_payout_ids.length > 0) return ['record_payout'];
  return FOOTER_ACTIONS.filter((action) => offer.allowed_actions.includes(action));
}

export function StaffOfferFooter({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const [startPickup, pickup] = useStartOfferPickupMutation();
  const [passInspection, inspection] = usePassOfferInspectionMutation();
  const actions = listFooterActions(offer);
  const offerId = offer.id;

  function confirmInspection() {
    const { seller_payout_cents = 0, lien_payoff_cents = 0 } = offer.proceeds ?? {};
    const consequences = [
      t('sell.staff.inspection.collected'),
      seller_payout_cents > 0 &&
        t('sell.staff.inspection.deposit', {
          amount: formatCents(seller_payout_cents),
          date: formatDate(offer.next_payout_date),
        }),
      lien_payoff_cents > 0 && t('sell.staff.inspection.lienPayoff', { amount: formatCents(lien_payoff_cents) }),
    ];
    return confirm({
      title: t('sell.staff.inspection.title'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('sell.staff.inspection.confirm'),
    });
  }

  async function runAction(action: FooterAction) {
    try {
      if (action === 'start_pickup') await startPickup({ offerId }).unwrap();
      else if (action !== 'pass_inspection') navigation.navigate('StaffOfferAction', { offerId, action });
      else if (await confirmInspection()) await passInspection({ offerId }).unwrap();
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <ButtonRow>
      {actions.map((action) => {
        const isPrimary = action === actions.at(-1);
        return (
          <Button
            key={action}
            variant={isPrimary ? 'primary' : 'outline'}
            label={formatActionLabel(offer, action)}
            onPress={() => runAction(action)}
            isLoading={isPrimary && (pickup.isLoading || inspection.isLoading)}
            requiresNetwork
          />
        );
      })}
    </ButtonRow>
  );
}
