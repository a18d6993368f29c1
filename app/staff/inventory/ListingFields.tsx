import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VehicleDetail } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { PhotoListField } from '@/components/photos/PhotoListField';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { VehicleDetailsFields } from '@/components/vehicle/VehicleDetailsFields';
import { VehicleIdentityFields } from '@/components/vehicle/VehicleIdentityFields';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle } from '@/utils/vehicles';

import { ConditionReportFields } from './ConditionReportFields';
import type { ListingValues } from './listingSchema';

type Props = {
  /** Set when the vehicle has an active order, which fixes everything except its photos and notes. */
  orderedVehicle?: VehicleDetail;
};

export function ListingFields({ orderedVehicle }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<ListingValues>();
  return (
    <Stack gap="xl">
      {orderedVehicle && (
        <Stack>
          <Notice message={t('errors.vehicle_has_order')} />
          <Text variant="sectionTitle">{formatVehicleTitle(orderedVehicle)}</Text>
          <ReceiptRow label={t('vehicle.identifier.vin')} value={orderedVehicle.vin} isIdentifier />
          <ReceiptRow label={t('vehicle.fields.price')} value={formatCents(orderedVehicle.price_cents)} />
        </Stack>
      )}
      <PhotoListField
        name="photo_keys"
        label={t('staff.inventory.photos')}
        purpose="vehicle_photo"
        maxCount={limits.VehicleUpdate.photo_keys.maxItems}
      />
      {!orderedVehicle && (
        <>
          <MoneyField control={control} name="price_cents" label={t('vehicle.fields.price')} />
          <VehicleIdentityFields />
          <VehicleDetailsFields />
        </>
      )}
      <TextField
        control={control}
        name="description"
        label={t('vehicle.fields.description')}
        hint={t('staff.inventory.descriptionHint')}
        multiline
      />
      {!orderedVehicle && <ConditionReportFields />}
    </Stack>
  );
}
