import { useTranslation } from 'react-i18next';

import { api } from '@/api/generated/endpoints';
import { useAppDispatch } from '@/store/hooks';
import { formatCents } from '@/utils/money';

/** Returns a function that resolves to a warning for an amount far from the comparables, and otherwise to null. */
export function useOutlierWarning(offerId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return async function fetchOutlierWarning(offerCents: number): Promise<string | null> {
    const { data } = await dispatch(api.endpoints.getOfferComparables.initiate({ offerId }, { subscribe: false }));
    if (!data) return t('staff.comparables.warning.unchecked');

    const { estimate } = data;
    if (!estimate || (offerCents >= estimate.min_cents && offerCents <= estimate.max_cents)) return null;
    return t(offerCents > estimate.max_cents ? 'staff.comparables.warning.high' : 'staff.comparables.warning.low', {
      typical: formatCents(estimate.typical_cents),
    });
  };
}
