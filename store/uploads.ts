import type { MediaPurpose, UploadedMedia } from '@/api/generated/endpoints';
import { postFormData, type UploadOptions } from '@/api/uploads';
import type { LocalFile } from '@/device/files';

import type { AppThunk } from '.';

/** Posts `file` as the `file` part of a multipart form, with `fields` as its other parts. */
export function uploadFile<Response>(
  url: string,
  file: LocalFile,
  { fields = {}, ...options }: UploadOptions & { fields?: Record<string, string> } = {},
): AppThunk<Promise<Response>> {
  return async (_dispatch, _getState, { httpClient, device }) => {
    const formData = await device.files.createFormData(file);
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    return postFormData<Response>(httpClient, url, formData, options);
  };
}

export function uploadMedia(file: LocalFile, purpose: MediaPurpose, options: UploadOptions = {}) {
  return uploadFile<UploadedMedia>('/media', file, { ...options, fields: { purpose } });
}
