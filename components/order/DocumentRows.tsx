import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetail, OrderDocument } from '@/api/generated/endpoints';
import { InfoRow } from '@/components/InfoRow';
import { Row, Stack } from '@/components/Stack';
import { useSharing } from '@/hooks/useSharing';

const PDF_TYPE = 'application/pdf';

export function countDocuments(order: OrderDetail): number {
  return order.documents.length + Number(order.has_bill_of_sale);
}

type Props = { order: OrderDetail; renderAccessory: (document: OrderDocument, share: () => void) => ReactNode };

/** A photo opens in the viewer. A PDF opens in the share sheet, which previews, saves and prints it. */
export function DocumentRows({ order, renderAccessory }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareFile } = useSharing();
  const billOfSale = t('orders.documents.billOfSale');

  function renderDocument(document: OrderDocument) {
    const { key, title, content_type: contentType } = document;
    const isPdf = contentType === PDF_TYPE;
    const share = () => shareFile(`/media/${key}`, `${order.number} ${title}.${isPdf ? 'pdf' : 'jpg'}`, contentType);
    return (
      <Row key={key}>
        <Stack isFlexible>
          <InfoRow
            icon={isPdf ? 'file-document-outline' : 'image-outline'}
            title={title}
            description={t(isPdf ? 'orders.documents.pdf' : 'orders.documents.photo')}
            onPress={isPdf ? share : () => navigation.navigate('PhotoViewer', { photoKeys: [key], isPrivate: true })}
          />
        </Stack>
        {renderAccessory(document, share)}
      </Row>
    );
  }

  return (
    <>
      {order.has_bill_of_sale && (
        <InfoRow
          icon="file-sign"
          title={billOfSale}
          description={t('orders.documents.pdf')}
          onPress={() => shareFile(`/orders/${order.id}/bill-of-sale`, `${order.number} ${billOfSale}.pdf`, PDF_TYPE)}
        />
      )}
      {order.documents.map(renderDocument)}
    </>
  );
}
