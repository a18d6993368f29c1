import type { ApiRequest } from '@/api/baseApi';
import { convertToApiError } from '@/api/errors';
import {
  api,
  type ApplicationDetail,
  type CardInput,
  type FinanceApplicationCreateWrite,
  type OrderDetail,
} from '@/api/generated/endpoints';
import type { CacheTag } from '@/api/pagination';

import type { AppThunk } from '.';

/**
 * Sends a body that holds a card number, a bank account number or an SSN, and rejects with an `ApiError`.
 * An RTK Query mutation would copy the body into the `originalArgs` of each of its actions.
 */
export function sendSensitiveRequest<Response>(
  { body, ...request }: ApiRequest,
  invalidatedTags: CacheTag[],
): AppThunk<Promise<Response>> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      return (await httpClient.request<Response>({ ...request, data: body })).data;
    } catch (error) {
      throw convertToApiError(error);
    } finally {
      dispatch(api.util.invalidateTags(invalidatedTags));
    }
  };
}

/** The order's id is the idempotency key: the server accepts a key again only after its charge has failed. */
export function payDeposit(orderId: string, card: CardInput) {
  return sendSensitiveRequest<OrderDetail>(
    { url: `/orders/${orderId}/deposit`, method: 'POST', headers: { 'Idempotency-Key': orderId }, body: card },
    ['orders', 'vehicles'],
  );
}

export function submitFinanceApplication(application: FinanceApplicationCreateWrite) {
  return sendSensitiveRequest<ApplicationDetail>({ url: '/finance-applications', method: 'POST', body: application }, [
    'finance_applications',
  ]);
}
