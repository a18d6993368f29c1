import { useTranslation } from 'react-i18next';

import type { ImportOutcome, ImportRowError, ImportRowPreview } from '@/api/generated/endpoints';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { SplitRow } from '../SplitRow';

const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  has_order: 'neutral',
};

export function ErrorRow({ error }: { error: ImportRowError }) {
  const { t } = useTranslation();
  const columnName = error.header ?? (error.field && t(`staff.import.field.${error.field}`));
  return (
    <Stack gap="none" accessible>
      <Text variant="bodyStrong">{joinDetails(t('staff.import.row', { number: error.row_number }), columnName)}</Text>
      {error.value !== '' && (
        <Text variant="secondary" color="textSecondary">
          {t('staff.import.cellValue', { value: error.value })}
        </Text>
      )}
      <Text variant="secondary" color="error">
        {t([`staff.import.rowError.${error.code}`, `errors.${error.code}`], t('validation.invalid'), {
          context: error.field ?? undefined,
        })}
      </Text>
    </Stack>
  );
}

export function VehicleRow({ row }: { row: ImportRowPreview }) {
  const { t } = useTranslation();
  const price = formatCents(row.price_cents);
  const storedPrice = formatCents(row.stored_price_cents ?? row.price_cents);
  const changedFieldNames = row.changed_fields.map((field) => t(`staff.import.field.${field}`));
  return (
    <SplitRow
      trailing={<StatusChip label={t(`staff.import.outcome.${row.outcome}`)} tone={OUTCOME_TONES[row.outcome]} />}
    >
      <Text variant="bodyStrong">{formatVehicleTitle(row)}</Text>
      <Text variant="secondary">
        {joinDetails(
          storedPrice === price ? price : t('staff.import.priceChange', { storedPrice, price }),
          formatVehicleUsage(row),
          t(`vehicle.type.${row.type}.singular`),
        )}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(t('staff.import.row', { number: row.row_number }), row.vin)}
      </Text>
      {row.outcome === 'update' && (
        <Text variant="caption" color="textSecondary">
          {t('staff.import.changes', { fields: changedFieldNames.join(', ') })}
        </Text>
      )}
    </SplitRow>
  );
}
