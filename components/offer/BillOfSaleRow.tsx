import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '@/api/generated/endpoints';

import { PdfRow } from './PdfRow';

export function BillOfSaleRow({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  return <PdfRow offer={offer} title={t('sell.billOfSale')} path={`/offers/${offer.id}/bill-of-sale`} />;
}
