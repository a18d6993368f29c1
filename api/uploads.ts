import type { AxiosInstance } from 'axios';
import { exponentialDelay, isRetryableError } from 'axios-retry';

import { convertToApiError } from './errors';

const UPLOAD_TIMEOUT_MS = 90_000;
const UPLOAD_RETRY_COUNT = 3;
const RETRY_DELAY_FACTOR_MS = 500;

export type UploadOptions = {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

/** Posts a multipart form, retrying network and server failures with backoff. Rejects with an `ApiError`. */
export async function postFormData<Response>(
  httpClient: AxiosInstance,
  url: string,
  formData: FormData,
  { onProgress, signal }: UploadOptions,
): Promise<Response> {
  try {
    const response = await httpClient.postForm<Response>(url, formData, {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
      'axios-retry': {
        retries: UPLOAD_RETRY_COUNT,
        retryCondition: (error) => !signal?.aborted && error.response?.status !== 429 && isRetryableError(error),
        retryDelay: (retryCount) => exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MS),
        shouldResetTimeout: true,
      },
    });
    return response.data;
  } catch (error) {
    throw convertToApiError(error);
  }
}
