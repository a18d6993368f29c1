import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContentType, OrderDetail, OrderDocument } from '@/api/generated/endpoints';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSharing } from '@/hooks/useSharing';

const FILE_TYPES = {
  'application/pdf': { extension: 'pdf', icon: 'file-document-outline', labelKey: 'pdf' },
  'image/jpeg': { extension: 'jpg', icon: 'image-outline', labelKey: 'photo' },
} as const;

export function countDocuments(order: OrderDetail): number {
  return order.documents.length + Number(order.has_bill_of_sale);
}

type Props = { order: OrderDetail; onRemove?: (document: OrderDocument) => void };

export function DocumentRows({ order, onRemove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {order.has_bill_of_sale && (
        <DocumentRow
          orderNumber={order.number}
          title={t('orders.documents.billOfSale')}
          path={`/orders/${order.id}/bill-of-sale`}
          contentType="application/pdf"
        />
      )}
      {order.documents.map((document) => (
        <DocumentRow
          key={document.key}
          orderNumber={order.number}
          title={document.title}
          path={`/media/${document.key}`}
          contentType={document.content_type}
          onViewPhoto={() => navigation.navigate('PhotoViewer', { photoKeys: [document.key], isPrivate: true })}
          onRemove={onRemove && (() => onRemove(document))}
        />
      ))}
    </>
  );
}

type RowProps = {
  orderNumber: string;
  title: string;
  path: string;
  contentType: ContentType;
  onViewPhoto?: () => void;
  onRemove?: () => void;
};

/** A photo opens in the viewer. A PDF opens in the share sheet, which previews, saves and prints it. */
function DocumentRow({ orderNumber, title, path, contentType, onViewPhoto, onRemove }: RowProps) {
  const { t } = useTranslation();
  const { shareFile } = useSharing();
  const isOffline = useIsOffline();
  const { extension, icon, labelKey } = FILE_TYPES[contentType];
  const share = () => shareFile(path, `${orderNumber} ${title}.${extension}`, contentType);

  return (
    <Row>
      <Touchable
        aria-label={t('orders.documents.open', { title })}
        onPress={contentType === 'image/jpeg' ? onViewPhoto : share}
        style={styles.document}
      >
        <InfoRow icon={icon} title={title} description={t(`orders.documents.${labelKey}`)} />
      </Touchable>
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={t('common.removeItem', { item: title })}
          onPress={onRemove}
          isDisabled={isOffline}
        />
      )}
      <IconButton icon="share-variant-outline" label={t('orders.documents.share', { title })} onPress={share} />
    </Row>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
