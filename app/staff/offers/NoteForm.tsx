import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type StaffOfferDetail,
  useRefuseOfferMutation,
  useRejectOfferMutation,
  useRequestOfferDocumentsMutation,
} from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { TextField } from '@/components/form/TextField';
import { StepHeading } from '@/components/StepHeading';
import { createTextSchema } from '@/utils/fieldSchemas';

import { OfferActionForm } from './OfferActionForm';

export type NoteAction = 'refuse' | 'reject' | 'request_documents';

const noteSchema = z.object({ note: createTextSchema(limits.OfferNoteInput.note) });

/** An action that only needs a reason for the seller. */
export function NoteForm({ offer, action }: { offer: StaffOfferDetail; action: NoteAction }) {
  const { t } = useTranslation();
  const [refuse] = useRefuseOfferMutation();
  const [reject] = useRejectOfferMutation();
  const [requestDocuments] = useRequestOfferDocumentsMutation();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const sendNote = { refuse, reject, request_documents: requestDocuments }[action];

  return (
    <OfferActionForm
      offer={offer}
      title={t(`sell.staff.action.${action}`)}
      form={form}
      submitLabel={t('sell.staff.note.submit')}
      isDestructive
      buildQuestion={() => ({
        title: t(`sell.staff.note.${action}.title`),
        message: t(`sell.staff.note.${action}.message`),
        confirmLabel: t(`sell.staff.note.${action}.confirm`),
      })}
      sendRequest={(offerNoteInput) => sendNote({ offerId: offer.id, offerNoteInput }).unwrap()}
      successMessage={t(`sell.staff.note.${action}.done`)}
    >
      <StepHeading title={t(`sell.staff.note.${action}.heading`)} message={t('sell.staff.note.hint')} />
      <TextField control={form.control} name="note" label={t('sell.staff.note.label')} multiline />
    </OfferActionForm>
  );
}
