import { isApiError } from './errors';

/** Whether a failed write may have taken effect: no reply arrived, or the server or a proxy failed part-way. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!isApiError(error)) return false;
  return error.status === null || error.code === 'internal_error' || error.code.startsWith('http_5');
}
