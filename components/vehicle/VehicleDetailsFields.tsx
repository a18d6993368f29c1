import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { RadioField } from '@/components/form/RadioField';
import { TextField } from '@/components/form/TextField';
import { CONDITION_GRADES, describeCondition, formatCondition } from '@/utils/vehicles';

import type { VehicleDetailsValues, VehicleIdentityValues } from './vehicleSchemas';

/** The year, make, model, reading and condition, inside a `FormProvider`. */
export function VehicleDetailsFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<VehicleDetailsValues & VehicleIdentityValues>();
  const [type, mileage, engineHours] = useWatch({ control, name: ['type', 'mileage', 'engine_hours'] });
  const conditionOptions = CONDITION_GRADES.map((grade) => ({
    value: grade,
    label: t('vehicle.gradedCondition', { grade, condition: formatCondition(grade) }),
    description: describeCondition(grade),
  }));

  return (
    <>
      <FieldRow weights={[1, 2]}>
        <TextField control={control} name="year" label={t('vehicle.fields.year')} inputMode="numeric" />
        <TextField
          control={control}
          name="make"
          label={t('vehicle.fields.make')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="model"
        label={t('vehicle.fields.model')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        {(type !== 'watercraft' || mileage !== '') && (
          <TextField control={control} name="mileage" label={t('vehicle.fields.mileage')} inputMode="numeric" />
        )}
        {(type !== 'motorcycle' || mileage === '' || engineHours !== '') && (
          <TextField
            control={control}
            name="engine_hours"
            label={t('vehicle.fields.engineHours')}
            placeholder={type === 'watercraft' ? undefined : t('vehicle.fields.engineHoursHint')}
            inputMode="numeric"
          />
        )}
      </FieldRow>
      <RadioField control={control} name="condition" label={t('vehicle.fields.condition')} options={conditionOptions} />
    </>
  );
}
