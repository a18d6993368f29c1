import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VinFormat } from '@/api/generated/endpoints';
import { Checkbox } from '@/components/form/Checkbox';
import { ChipsField } from '@/components/form/ChipsField';
import { TextField } from '@/components/form/TextField';
import { HULL_NUMBER_LENGTH, normalizeVin, STANDARD_VIN_LENGTH } from '@/utils/vin';

import { getIdentifierKind, type VehicleIdentityValues } from './vehicleSchemas';
import { getVehicleTypeOptions } from './vehicleTypes';

const EXPECTED_LENGTHS = { vin: STANDARD_VIN_LENGTH, hull_number: HULL_NUMBER_LENGTH, serial_number: null };

type Props = {
  /** Shown under the VIN, such as a scan button. */
  children?: ReactNode;
};

/** The type, VIN and VIN format, inside a `FormProvider`. */
export function VehicleIdentityFields({ children }: Props) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<VehicleIdentityValues>();
  const [type, vinFormat, vin] = useWatch({ control, name: ['type', 'vin_format', 'vin'] });
  const identifierKind = getIdentifierKind(type, vinFormat);
  const expectedLength = EXPECTED_LENGTHS[identifierKind];

  function revalidateVin() {
    if (vin) void trigger('vin');
  }

  function toggleFormat(format: VinFormat) {
    setValue('vin_format', vinFormat === format ? 'standard' : format, { shouldDirty: true, shouldValidate: true });
    revalidateVin();
  }

  return (
    <>
      <ChipsField
        control={control}
        name="type"
        label={t('vehicle.fields.type')}
        options={getVehicleTypeOptions('singular')}
        columnCount={3}
        onChange={revalidateVin}
      />
      <TextField
        control={control}
        name="vin"
        label={t(`vehicle.identifier.${identifierKind}`)}
        labelAccessory={expectedLength ? `${normalizeVin(vin).length} / ${expectedLength}` : undefined}
        // A complete VIN is checked at once, because the keyboard is still open and the field has not blurred.
        onChangeText={(text) => expectedLength && normalizeVin(text).length >= expectedLength && void trigger('vin')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={1.75}
        style={styles.vin}
      />
      {children}
      <View>
        {(['older', 'off_road_or_imported'] as const).map((format) => (
          <Checkbox
            key={format}
            label={t(`vehicle.vinFormat.${format}`)}
            isChecked={vinFormat === format}
            onToggle={() => toggleFormat(format)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  vin: { letterSpacing: 1.5 },
});
