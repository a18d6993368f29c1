import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { type OrderVehicle, useGetStorePolicyQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatAddress } from '@/components/form/addressSchema';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/InfoRow';
import { PriceLines } from '@/components/order/PriceLines';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';
import { formatVehicleTitle, usesEngineHours } from '@/utils/vehicles';

import { describePayment } from './paymentText';
import { QuoteNotice, RejectionNotice } from './ReviewNotices';
import type { StepProps } from './stepProps';
import { findQuoteProblem, type StepName } from './steps';
import { VehicleRow } from './VehicleRow';

export function ReviewStep({ checkout, preview, submission, progress }: StepProps) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { address, payment } = checkout.draft;
  if (!address || !payment) throw new Error('ReviewStep needs a draft with an address and a payment');

  const dueCents = preview.price.due_cents;
  const paymentText = describePayment(payment, preview);
  const quote = payment.method === 'financing' ? payment.quote : undefined;
  // Placing the order uses up its quote, which is not a problem to report.
  const needsNewQuote = quote && !submission.isSubmitting && findQuoteProblem(quote, dueCents) !== null;

  const confirmOrder = async () => {
    const isConfirmed = await confirm({
      title: t('checkout.review.dialog.title', { make: preview.vehicle.make }),
      message: paymentText.dialogMessage,
      confirmLabel: t('checkout.review.dialog.confirm'),
      cancelLabel: t('checkout.review.dialog.cancel'),
    });
    if (!isConfirmed) return;
    await submission.submitOrder({
      orderCreate: {
        vehicle_id: preview.vehicle.id,
        trade_offer_id: preview.trade?.id,
        finance_quote_id: quote?.id,
        expected_due_cents: dueCents,
        address,
      },
      card: payment.method === 'card' ? payment.card : undefined,
    });
  };

  const renderEditButton = (step: Exclude<StepName, 'review'>) => (
    <Touchable
      aria-label={t(`checkout.review.edit.${step}`)}
      disabled={submission.isSubmitting}
      onPress={() => checkout.goToStep(step)}
      style={styles.editButton}
    >
      <Text variant="bodyStrong" color="primaryText">
        {t('common.edit')}
      </Text>
    </Touchable>
  );

  return (
    <Screen
      title={t('checkout.review.title')}
      progress={progress}
      footer={
        needsNewQuote ? (
          <>
            <QuoteNotice quote={quote} dueCents={dueCents} />
            <Button
              label={t('checkout.review.getNewOffers')}
              requiresNetwork
              onPress={() => checkout.openFinancing(dueCents)}
            />
          </>
        ) : (
          <>
            <RejectionNotice submission={submission} dueCents={dueCents} />
            <Button
              icon="lock-outline"
              label={paymentText.buttonLabel}
              isLoading={submission.isSubmitting}
              requiresNetwork
              onPress={confirmOrder}
            />
          </>
        )
      }
    >
      <VehicleRow vehicle={preview.vehicle} />
      <Card>
        <PriceLines price={preview.price} trade={preview.trade} />
      </Card>
      <Card>
        <InfoRow
          icon="map-marker-outline"
          title={t('checkout.review.deliverTo')}
          description={`${address.name}\n${formatAddress(address)}`}
          trailing={renderEditButton('address')}
        />
        <Divider />
        {preview.trade && payment.method !== 'trade' && (
          <>
            <InfoRow
              icon="swap-horizontal"
              title={t('checkout.trade.title')}
              description={formatVehicleTitle(preview.trade)}
              trailing={renderEditButton('trade')}
            />
            <Divider />
          </>
        )}
        <InfoRow
          icon={paymentText.icon}
          title={paymentText.title}
          description={paymentText.description}
          trailing={renderEditButton(payment.method === 'trade' ? 'trade' : 'payment')}
        />
      </Card>
      <Guarantee vehicle={preview.vehicle} />
    </Screen>
  );
}

function Guarantee({ vehicle }: { vehicle: OrderVehicle }) {
  const { t } = useTranslation();
  const policy = useGetStorePolicyQuery().data;
  if (!policy) return null;

  return (
    <Row style={styles.guarantee}>
      <Icon name="shield-check-outline" size={20} color="success" />
      <Text variant="secondaryStrong" color="success" style={styles.guaranteeText}>
        {usesEngineHours(vehicle)
          ? t('checkout.review.guaranteeHours', { days: policy.guarantee_days, hours: policy.guarantee_engine_hours })
          : t('checkout.review.guarantee', { days: policy.guarantee_days, miles: policy.guarantee_miles })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  editButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  guarantee: { justifyContent: 'center' },
  guaranteeText: { flexShrink: 1 },
});
