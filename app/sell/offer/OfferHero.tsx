import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Countdown } from '@/components/Countdown';
import { MediaImage } from '@/components/MediaImage';
import { getOfferStage, isOfferClosed } from '@/components/offer/offerStage';
import { formatTimeLeft } from '@/components/offer/timeLeft';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

type Props = { offer: OfferDetail; onDeadline: () => unknown };

export function OfferHero({ offer, onDeadline }: Props) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const stage = getOfferStage(offer);
  const amountCents = isOfferClosed(offer) ? null : offer.offer_cents;
  const vehicleDetails = [formatVehicleTitle(offer), formatVehicleUsage(offer)].filter(Boolean);

  function getMessage() {
    if (stage === 'submitted' && offer.staff_open_at)
      return t('sell.offer.afterHours', { time: formatDateTime(offer.staff_open_at) });
    const isSellersTurn = offer.missing_requirements.length > 0 || offer.shortfall_due_cents > 0;
    return stage === 'accepted' && isSellersTurn ? t('sell.offer.awaitingSeller') : t(`sell.stage.${stage}.message`);
  }

  return (
    <View style={styles.card}>
      <MediaImage
        mediaKey={offer.photo_keys[0]}
        size="full"
        isPrivate
        fallbackIcon={VEHICLE_TYPE_ICONS[offer.type]}
        style={styles.photo}
      />
      <Stack gap="xs" style={styles.panel}>
        <Text variant="secondary" color="textInverseSecondary" align="center">
          {hasLargeText ? vehicleDetails.join('\n') : joinDetails(...vehicleDetails)}
        </Text>
        {amountCents !== null && (
          <Text variant="display" color="primary" align="center">
            {formatCents(amountCents)}
          </Text>
        )}
        {stage !== 'offered' && (
          <Text
            variant={amountCents === null ? 'price' : 'cardTitle'}
            color="textInverse"
            align="center"
            role="heading"
            aria-live="polite"
          >
            {t(`sell.stage.${stage}.heading`)}
          </Text>
        )}
        {stage !== 'offered' && (
          <Text variant="secondary" color="textInverseSecondary" align="center">
            {getMessage()}
          </Text>
        )}
        {offer.deadline && (
          <Countdown
            deadline={offer.deadline}
            formatLabel={(secondsLeft) =>
              t(`sell.offer.countdown.${stage === 'credit' ? 'credit' : 'offer'}`, {
                duration: preventLineBreaks(formatTimeLeft(secondsLeft, 2)),
              })
            }
            onDeadline={onDeadline}
            align="center"
          />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.text },
  photo: { aspectRatio: 2 },
  panel: { alignItems: 'center', padding: spacing.lg },
});
