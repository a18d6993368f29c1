import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '@/api/generated/endpoints';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { OfferStageChip } from './OfferStageChip';
import { calculateSecondsUntil, formatTimeLeft } from './timeLeft';

type Props = {
  offer: OfferSummary;
  /** Replaces the chip that shows the offer's stage. */
  status?: ReactNode;
  onPress?: () => void;
};

export function OfferRow({ offer, status, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <ThumbnailRow
      photoKey={offer.photo_keys[0]}
      isPhotoPrivate
      fallbackIcon={VEHICLE_TYPE_ICONS[offer.type]}
      title={formatVehicleTitle(offer)}
      description={joinDetails(
        t(`sell.kind.${offer.kind}.noun`),
        offer.offer_cents === null ? formatVehicleUsage(offer) : formatCents(offer.offer_cents),
        offer.deadline && t('sell.timeLeft', { duration: formatTimeLeft(calculateSecondsUntil(offer.deadline), 1) }),
      )}
      status={status ?? <OfferStageChip offer={offer} />}
      onPress={onPress}
    />
  );
}
