import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getFieldErrors } from '@/api/errors';
import { useCreateOfferMutation } from '@/api/generated/endpoints';
import { useAppDispatch } from '@/store/hooks';
import { deleteDraft } from '@/store/sellDraft';
import type { DraftPhoto } from '@/store/sellDraftSlice';

import { uploadDraftPhoto } from './draftThunks';
import type { OfferRequestFields } from './schemas';

/** `photo` is the one that is uploading or that failed. It is unset while the request itself is sent. */
export type Submission =
  | { status: 'idle' }
  | { status: 'sending'; photo?: DraftPhoto }
  | { status: 'failed'; photo?: DraftPhoto; error: unknown };

/** Uploads the photos that have no key yet, sends the request, and opens the new offer. A failure keeps the draft. */
export function useSubmitDraft() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createOffer] = useCreateOfferMutation();
  const [submission, setSubmission] = useState<Submission>({ status: 'idle' });

  async function sendRequest(fields: OfferRequestFields, photos: DraftPhoto[]) {
    const photoKeys = [];
    for (const photo of photos) {
      setSubmission({ status: 'sending', photo });
      photoKeys.push(await dispatch(uploadDraftPhoto(photo)));
    }
    setSubmission({ status: 'sending' });
    return createOffer({ offerCreate: { ...fields, photo_keys: photoKeys } }).unwrap();
  }

  async function submitDraft(fields: OfferRequestFields, photos: DraftPhoto[]) {
    try {
      const offer = await sendRequest(fields, photos).catch((error: unknown) => {
        // The server deletes uploads that stay unused, so an old draft sends its files again.
        if (!getFieldErrors(error).some(({ code }) => code === 'unknown_media')) throw error;
        const photosWithoutKeys = photos.map((photo) => ({ ...photo, key: undefined }));
        return sendRequest(fields, photosWithoutKeys);
      });
      navigation.dispatch(StackActions.replace('Offer', { offerId: offer.id }));
      dispatch(deleteDraft());
    } catch (error) {
      setSubmission((current) => ({ ...current, status: 'failed', error }));
    }
  }

  return { submission, submitDraft };
}
