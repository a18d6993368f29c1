import { skipToken } from '@reduxjs/toolkit/query';

import { type PricesAfterTrade, useGetPricesAfterTradeQuery, useListOffersQuery } from '@/api/generated/endpoints';
import { useIsSignedIn } from '@/hooks/useSession';

/** Returns what each price leaves to pay after the user's newest accepted trade-in, or undefined without one. */
export function useTradePrices(pricesCents: number[]): PricesAfterTrade | undefined {
  const isSignedIn = useIsSignedIn();
  const offerId = useListOffersQuery(isSignedIn ? { isUsableTrade: true, limit: 1 } : skipToken).currentData?.items[0]
    ?.id;
  return useGetPricesAfterTradeQuery(offerId ? { offerId, priceCents: pricesCents } : skipToken).currentData;
}
