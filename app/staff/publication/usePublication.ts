import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PublicationAction } from '@/api/generated/endpoints';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';

/** The API calls for one kind of publishable record. Each rejects with an `ApiError`. */
export type PublicationRequests<Input> = {
  createDraft: (input: Input) => Promise<{ id: string }>;
  updateRecord: (id: string, input: Input) => Promise<unknown>;
  applyAction: (id: string, action: PublicationAction) => Promise<unknown>;
  deleteDraft: (id: string) => Promise<unknown>;
};

/** Saves, publishes, unpublishes and deletes the record in `form`. Each leaves the screen when it succeeds. */
export function usePublication<Values extends FieldValues, Input>(
  form: UseFormReturn<Values, unknown, Input>,
  recordId: string | undefined,
  requests: PublicationRequests<Input>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  // A refused publish leaves a draft behind, which the next attempt must update, not duplicate.
  const [savedId, setSavedId] = useState(recordId);
  const [isPending, setIsPending] = useState(false);

  async function runOperation(operation: PublicationAction | 'save' | 'delete', sendRequests: () => Promise<unknown>) {
    setIsPending(true);
    try {
      await sendRequests();
      showToast(t(`learn.publication.done.${operation}`));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showSubmitError(form, error);
    } finally {
      setIsPending(false);
    }
  }

  async function saveRecord(input: Input): Promise<string> {
    if (savedId) {
      if (form.formState.isDirty) await requests.updateRecord(savedId, input);
      return savedId;
    }
    const { id } = await requests.createDraft(input);
    setSavedId(id);
    return id;
  }

  function submitForm(action?: PublicationAction) {
    return form.handleSubmit((input) =>
      runOperation(action ?? 'save', async () => {
        const id = await saveRecord(input);
        if (action) await requests.applyAction(id, action);
      }),
    )();
  }

  function confirmAction(action: 'unpublish' | 'delete') {
    return confirm({
      title: t(`learn.publication.confirm.${action}.title`),
      message: t(`learn.publication.confirm.${action}.message`),
      confirmLabel: t(`learn.publication.confirm.${action}.action`),
      isDestructive: true,
    });
  }

  return {
    isPending,
    isSaved: savedId !== undefined,
    saveChanges: () => submitForm(),
    publishRecord: () => submitForm('publish'),
    async unpublishRecord() {
      if (await confirmAction('unpublish')) await submitForm('unpublish');
    },
    async deleteDraft() {
      if (savedId && (await confirmAction('delete'))) await runOperation('delete', () => requests.deleteDraft(savedId));
    },
  };
}
