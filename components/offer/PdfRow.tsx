import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '@/api/generated/endpoints';
import { InfoRow } from '@/components/InfoRow';
import { useSharing } from '@/hooks/useSharing';
import { formatVehicleTitle } from '@/utils/vehicles';

/** Opens the PDF that the API serves at `path` in the share sheet, which previews, saves and prints it. */
export function PdfRow({ offer, title, path }: { offer: OfferSummary; title: string; path: string }) {
  const { t } = useTranslation();
  const { shareFile } = useSharing();
  return (
    <InfoRow
      icon="file-document-outline"
      title={title}
      description={t('sell.pdfDescription')}
      onPress={() => shareFile(path, `${title} ${formatVehicleTitle(offer)}.pdf`, 'application/pdf')}
    />
  );
}
