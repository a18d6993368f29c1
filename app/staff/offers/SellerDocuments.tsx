import { useTranslation } from 'react-i18next';

import type { StaffOfferDetail } from '@/api/generated/endpoints';
import { Field } from '@/components/form/Field';
import { PdfRow } from '@/components/offer/PdfRow';
import { PhotoStrip } from '@/components/offer/PhotoStrip';

type Props = { offer: StaffOfferDetail; label: string; keys: string[] };

/** The files of one document that the seller sent: a row for each PDF, then the photos. */
export function SellerDocuments({ offer, label, keys }: Props) {
  const { t } = useTranslation();
  const pdfKeys = keys.filter((key) => offer.pdf_keys.includes(key));
  const photoKeys = keys.filter((key) => !pdfKeys.includes(key));

  return (
    <>
      {pdfKeys.map((key, index) => (
        <PdfRow
          key={key}
          offer={offer}
          title={
            pdfKeys.length > 1
              ? t('sell.paperwork.documents.numbered', { document: label, position: index + 1 })
              : label
          }
          path={`/media/${key}`}
        />
      ))}
      {photoKeys.length > 0 && (
        <Field label={label}>
          <PhotoStrip photoKeys={photoKeys} />
        </Field>
      )}
    </>
  );
}
