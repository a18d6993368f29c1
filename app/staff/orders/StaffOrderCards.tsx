import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { type OrderDocument, type StaffOrderDetail, useRemoveOrderDocumentMutation } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DocumentRows } from '@/components/order/DocumentRows';
import { LoanRow } from '@/components/order/LoanRow';
import { formatReading } from '@/components/order/orderText';
import { RefundLines } from '@/components/order/RefundLines';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle } from '@/utils/vehicles';

import { AddressRow } from '../AddressRow';
import { OrderActionButton } from './actions/OrderActionButton';

type Props = { order: StaffOrderDetail };

export function BuyerCard({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address, trade, finance_quote: quote } = order;

  return (
    <Card>
      {address ? (
        <>
          <AddressRow address={address} />
          <InfoRow
            icon="message-text-outline"
            title={t('orders.staff.message')}
            description={order.emails_by_user_id[order.buyer_id]}
            onPress={() => navigation.navigate('Thread', { threadRef: order.id })}
          />
        </>
      ) : (
        <InfoRow icon="account-outline" title={t('orders.staff.deletedBuyer')} />
      )}
      {trade && (
        <InfoRow
          icon="swap-horizontal"
          title={joinDetails(t('orders.details.trade'), formatVehicleTitle(trade))}
          description={t(trade.has_paperwork ? 'orders.staff.tradeReady' : 'orders.staff.tradeNotReady')}
          onPress={() => navigation.navigate('StaffOffer', { offerId: trade.id })}
        />
      )}
      {quote && <LoanRow quote={quote} onPress={() => navigation.navigate('StaffLoan', { quoteId: quote.id })} />}
    </Card>
  );
}

export function RefundCard({ order }: Props) {
  const { t } = useTranslation();
  const { guarantee, refund_reading: refundReading } = order;
  const note = order.events.findLast((event) => event.kind === 'refund_requested')?.note;

  return (
    <Card title={t('orders.staff.refundFigures')}>
      {note ? <Text>{t('orders.staff.buyerNote', { note })}</Text> : null}
      {guarantee && refundReading !== null && (
        <Stack gap="sm">
          <ReceiptRow
            label={t('orders.staff.deliveryReading')}
            value={formatReading(order, guarantee.delivery_reading)}
          />
          <ReceiptRow label={t('orders.staff.refundReading')} value={formatReading(order, refundReading)} />
        </Stack>
      )}
      <Divider />
      <RefundLines order={order} />
      {order.staff_actions.includes('reject_refund') && <OrderActionButton order={order} action="reject_refund" />}
    </Card>
  );
}

export function DocumentsCard({ order }: Props) {
  const { t } = useTranslation();
  const { confirm, showToast } = useFeedback();
  const [removeDocument] = useRemoveOrderDocumentMutation();
  if (!order.staff_actions.includes('edit_documents')) return null;

  async function confirmRemoval({ key, title }: OrderDocument) {
    const isConfirmed = await confirm({
      title: t('orders.staff.removeDocument.title', { title }),
      message: t('orders.staff.removeDocument.message'),
      confirmLabel: t('orders.staff.removeDocument.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeDocument({ orderId: order.id, key });
    showToast(error ? getErrorMessage(error) : t('orders.staff.removeDocument.done'));
  }

  return (
    <Card title={t('orders.documents.title')}>
      <DocumentRows order={order} onRemove={confirmRemoval} />
      <OrderActionButton order={order} action="edit_documents" />
    </Card>
  );
}

export function HistoryCard({ order }: Props) {
  const { t } = useTranslation();

  return (
    <Card title={t('orders.staff.history')}>
      {[...order.events].reverse().map(({ id, kind, amount_cents: cents, note, actor_id: actorId, created_at }) => (
        <Stack key={id} gap="none">
          <Text variant="bodyStrong">
            {joinDetails(t(`orders.staff.event.${kind}`), cents !== null && formatCents(cents))}
          </Text>
          {note ? <Text variant="secondary">{note}</Text> : null}
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              formatDateTime(created_at),
              actorId ? order.emails_by_user_id[actorId] : t('orders.staff.automatic'),
            )}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
