import { createTransform } from 'redux-persist';

import type { FilesAdapter } from '@/device/files';

import { type SellDraft, sellDraftSlice } from './sellDraftSlice';

/** Updates the photo URIs of the sell draft when it is read from storage. */
export function createDraftFilesTransform(files: FilesAdapter) {
  return createTransform<SellDraft, SellDraft>(
    (draft) => draft,
    (draft) => ({
      ...draft,
      photos: draft.photos.map((photo) => ({ ...photo, file: files.resolveDraftFile(photo.file) })),
    }),
    { whitelist: [sellDraftSlice.name] },
  );
}
