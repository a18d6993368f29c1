import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetOfferDocumentsMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Notice } from '@/components/Notice';
import { OfferFormScreen } from '@/components/offer/OfferFormScreen';
import { requiredPhotoKeysSchema } from '@/components/offer/requiredPhotoKeysSchema';
import { PhotoListField } from '@/components/photos/PhotoListField';
import { buildFormPhotos } from '@/components/photos/photoSchema';

import type { PaperworkFormProps } from './steps';

const documentsSchema = z.object({ doc_keys: requiredPhotoKeysSchema, identity_doc_keys: requiredPhotoKeysSchema });

export function DocumentsForm({ offer, onSaved }: PaperworkFormProps) {
  const { t } = useTranslation();
  const [setDocuments] = useSetOfferDocumentsMutation();
  const form = useForm({
    resolver: zodResolver(documentsSchema),
    defaultValues: {
      doc_keys: buildFormPhotos(offer.doc_keys),
      identity_doc_keys: buildFormPhotos(offer.identity_doc_keys),
    },
  });
  const ownershipDocument = offer.has_lien ? 'payoffLetter' : 'vehicleTitle';

  return (
    <OfferFormScreen
      title={t('sell.paperwork.documents.title')}
      offer={offer}
      form={form}
      submitLabel={t('sell.paperwork.documents.save')}
      save={(offerDocumentsInput) => setDocuments({ offerId: offer.id, offerDocumentsInput }).unwrap()}
      onSaved={onSaved}
    >
      <PhotoListField
        name="doc_keys"
        label={t(`sell.paperwork.documents.${ownershipDocument}`)}
        hint={t(`sell.paperwork.documents.${ownershipDocument}Hint`)}
        purpose="document"
        maxCount={limits.OfferDocumentsInput.doc_keys.maxItems}
      />
      <PhotoListField
        name="identity_doc_keys"
        label={t('sell.paperwork.documents.identity')}
        hint={t('sell.paperwork.documents.identityHint')}
        purpose="document"
        maxCount={limits.OfferDocumentsInput.identity_doc_keys.maxItems}
      />
      <Notice icon="lock-outline" message={t('sell.paperwork.documents.privacy')} />
    </OfferFormScreen>
  );
}
