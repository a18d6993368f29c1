import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Text } from '@/components/Text';
import { getIdentifierKind } from '@/components/vehicle/vehicleSchemas';
import { formatCents } from '@/utils/money';
import { formatCondition, formatVehicleUsage } from '@/utils/vehicles';

import { formatDamageList } from './damageTypes';

type Identity = Pick<OfferDetail, 'type' | 'vin' | 'vin_format'>;
type Usage = Pick<OfferDetail, 'mileage' | 'engine_hours' | 'condition'>;
type History = Pick<
  OfferDetail,
  'known_damage' | 'damage_notes' | 'has_lien' | 'lienholder_name' | 'lien_payoff_cents' | 'zip'
>;

export function IdentityFacts({ offer: { type, vin, vin_format } }: { offer: Identity }) {
  const { t } = useTranslation();
  return (
    <>
      <ReceiptRow label={t('vehicle.fields.type')} value={t(`vehicle.type.${type}.singular`)} />
      <ReceiptRow label={t(`vehicle.identifier.${getIdentifierKind(type, vin_format)}`)} value={vin} isIdentifier />
    </>
  );
}

export function UsageFacts({ offer }: { offer: Usage }) {
  const { t } = useTranslation();
  const { condition } = offer;
  const usageLabel = offer.mileage === null && offer.engine_hours !== null ? 'engineHours' : 'mileage';
  return (
    <>
      <ReceiptRow
        label={t(`vehicle.fields.${usageLabel}`)}
        value={formatVehicleUsage(offer) ?? t('sell.facts.notGiven')}
      />
      <ReceiptRow
        label={t('vehicle.fields.condition')}
        value={t('vehicle.gradedCondition', { grade: condition, condition: formatCondition(condition) })}
      />
    </>
  );
}

export function HistoryFacts({ offer }: { offer: History }) {
  const { t } = useTranslation();

  return (
    <>
      <ReceiptRow
        label={t('sell.facts.loan')}
        value={offer.has_lien ? formatCents(offer.lien_payoff_cents) : t('sell.facts.none')}
      />
      {offer.has_lien && <ReceiptRow label={t('sell.wizard.history.lienholder')} value={offer.lienholder_name ?? ''} />}
      <ReceiptRow label={t('address.zip')} value={offer.zip} />
      <ReceiptRow label={t('sell.facts.knownDamage')} value={formatDamageList(offer.known_damage, '\n')} />
      {offer.damage_notes !== '' && <Text variant="secondary">{offer.damage_notes}</Text>}
    </>
  );
}
