import { isAxiosError } from 'axios';

import type { ErrorBody } from './generated/endpoints';

/** A failed request. `status` is null when no reply arrived, in which case a write may or may not have happened. */
export type ApiError = ErrorBody & { status: number | null };

export type FieldError = { field: string; code: string };

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value && 'details' in value;
}

export function isApiError(error: unknown): error is ApiError {
  return isErrorBody(error) && 'status' in error;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return isApiError(error) && error.code === code;
}

/** Whether a failed write may have taken effect: no reply arrived, or the server or a proxy failed part-way. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!isApiError(error)) return false;
  return error.status === null || error.code === 'internal_error' || error.code.startsWith('http_5');
}

export function getFieldErrors(error: unknown): FieldError[] {
  return hasErrorCode(error, 'invalid_input') ? (error.details.fields as FieldError[]) : [];
}

/** Whether the record does not exist. A link that was cut short has a malformed id, which the server reports as 422. */
export function isNotFound(error: unknown): boolean {
  return isApiError(error) && (error.status === 404 || getFieldErrors(error)[0]?.code === 'uuid_parsing');
}

/** Drops the axios error itself, whose `config` holds the request body and the token. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error';
    return { status: null, code, message: error.message, details: {} };
  }
  const { status, data } = error.response;
  return isErrorBody(data)
    ? { ...data, status }
    : { status, code: `http_${status}`, message: error.message, details: {} };
}
