import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetOfferDocumentsMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';

import { DocumentListField } from './DocumentListField';
import { buildFormDocuments, documentsSchema } from './documentsSchema';
import { PaperworkHeading } from './PaperworkHeading';
import type { PaperworkFormProps } from './steps';

export function DocumentsForm({ offer, progress, onSaved }: PaperworkFormProps) {
  const { t } = useTranslation();
  const [setDocuments] = useSetOfferDocumentsMutation();
  const form = useForm({
    resolver: zodResolver(documentsSchema),
    defaultValues: {
      doc_keys: buildFormDocuments(offer.doc_keys, offer.pdf_keys),
      identity_doc_keys: buildFormDocuments(offer.identity_doc_keys, offer.pdf_keys),
    },
  });
  const ownershipDocument = offer.has_lien ? 'payoffLetter' : 'vehicleTitle';

  return (
    <FormScreen
      title={t('sell.paperwork.documents.title')}
      progress={progress}
      form={form}
      submitLabel={t('sell.paperwork.documents.save')}
      sendRequest={(offerDocumentsInput) => setDocuments({ offerId: offer.id, offerDocumentsInput }).unwrap()}
      onSaved={onSaved}
    >
      <PaperworkHeading offer={offer} step="documents" />
      <DocumentListField
        name="doc_keys"
        label={t(`sell.paperwork.documents.${ownershipDocument}`)}
        hint={t(`sell.paperwork.documents.${ownershipDocument}Hint`)}
        maxCount={limits.OfferDocumentsInput.doc_keys.maxItems}
      />
      <DocumentListField
        name="identity_doc_keys"
        label={t('sell.paperwork.documents.identity')}
        hint={t('sell.paperwork.documents.identityHint')}
        maxCount={limits.OfferDocumentsInput.identity_doc_keys.maxItems}
      />
      <Notice icon="lock-outline" message={t('sell.paperwork.documents.privacy')} />
    </FormScreen>
  );
}
