import { randomUUID } from 'expo-crypto';

import type { OfferDetail } from '@/api/generated/endpoints';
import type { LocalFile } from '@/device/files';
import type { AppThunk } from '@/store';
import { deleteDraft } from '@/store/sellDraft';
import {
  type DraftPhoto,
  draftPhotosAdded,
  draftPhotoUploaded,
  draftStepChanged,
  draftValuesChanged,
  selectSellDraft,
} from '@/store/sellDraftSlice';
import { uploadMedia } from '@/store/uploads';

import { listFreeSlots, MIN_PHOTO_COUNT } from './photoSlots';
import { requestSchema } from './schemas';
import { WIZARD_STEPS } from './steps';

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

/** Opens the next step, or the review when the draft is complete, as it is after an edit that began there. */
export function advanceDraftStep(): AppThunk {
  return (dispatch, getState) => {
    const { stepIndex, values, photos } = selectSellDraft(getState());
    const isComplete = photos.length >= MIN_PHOTO_COUNT && requestSchema.safeParse(values).success;
    dispatch(draftStepChanged(isComplete ? WIZARD_STEPS.indexOf('review') : stepIndex + 1));
  };
}

/** Replaces the draft with what cannot have changed since an earlier request. */
export function startDraftFromOffer({ kind, type, vin, vin_format, year, make, model, zip }: OfferDetail): AppThunk {
  return (dispatch) => {
    dispatch(deleteDraft());
    dispatch(draftValuesChanged({ kind, type, vin, vin_format, year: String(year), make, model, zip }));
  };
}
