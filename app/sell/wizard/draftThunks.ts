import { randomUUID } from 'expo-crypto';

import type { OfferDetail } from '@/api/generated/endpoints';
import type { LocalFile } from '@/device/files';
import type { AppThunk } from '@/store';
import {
  draftCleared,
  type DraftPhoto,
  draftPhotosAdded,
  draftPhotoUploaded,
  draftValuesChanged,
  selectSellDraft,
} from '@/store/sellDraftSlice';
import { uploadMedia } from '@/store/uploads';

import { listFreeSlots } from './photoSlots';

export function addDraftPhotos(files: LocalFile[], startSlotIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const savedFiles = await Promise.all(files.map(device.files.saveDraftFile));
    const usedSlots = selectSellDraft(getState()).photos.map((photo) => photo.slotIndex);
    const photos = listFreeSlots(usedSlots, startSlotIndex).flatMap((slotIndex, fileIndex) => {
      const file = savedFiles[fileIndex];
      return file ? [{ id: randomUUID(), slotIndex, file }] : [];
    });
    dispatch(draftPhotosAdded(photos));
  };
}

/** Resolves to the photo's media key. The draft keeps the key, so the photo is sent only once. */
export function uploadDraftPhoto({ id, file, key }: DraftPhoto): AppThunk<Promise<string>> {
  return async (dispatch) => {
    if (key) return key;
    const media = await dispatch(uploadMedia(file, 'offer_photo'));
    dispatch(draftPhotoUploaded({ id, key: media.key }));
    return media.key;
  };
}

export function deleteDraft(): AppThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(draftCleared());
    device.files.deleteDraftFiles();
  };
}

/** Replaces the draft with what cannot have changed since an earlier request. */
export function startDraftFromOffer({ kind, type, vin, vin_format, year, make, model, zip }: OfferDetail): AppThunk {
  return (dispatch) => {
    dispatch(deleteDraft());
    dispatch(draftValuesChanged({ kind, type, vin, vin_format, year: String(year), make, model, zip }));
  };
}
