import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OfferDetail } from '@/api/generated/endpoints';
import { OfferStageChip } from '@/components/offer/OfferStageChip';
import { Row, Stack } from '@/components/Stack';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle } from '@/utils/vehicles';

import type { PaperworkStep } from './steps';

export function PaperworkHeading({ offer, step }: { offer: OfferDetail; step: PaperworkStep }) {
  const { t } = useTranslation();
  const isPayoutExpected =
    offer.payouts.length > 0 || (offer.kind === 'sell' && Boolean(offer.proceeds?.seller_payout_cents));
  const introductionKey =
    step === 'bank_account' && !isPayoutExpected
      ? 'bank_account.noPayoutIntroduction'
      : (`${step}.introduction` as const);

  return (
    <Stack gap="xs">
      <Row isWrapping>
        <OfferStageChip offer={offer} />
        <Text variant="secondary" color="textSecondary" style={styles.summary}>
          {joinDetails(formatVehicleTitle(offer), offer.offer_cents !== null && formatCents(offer.offer_cents))}
        </Text>
      </Row>
      <StepHeading title={t(`sell.paperwork.${step}.heading`)} message={t(`sell.paperwork.${introductionKey}`)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
});
