import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useListVehicleMakesQuery, useListVehiclesQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { SEARCH_DEBOUNCE_MS } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import { getVehicleTypeOptions } from '@/components/vehicle/vehicleTypes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersChanged } from '@/store/shopSlice';
import type { ScreenProps } from '@/utils/routes';

import { formatVehicleCount } from '../vehicleCount';
import { buildFilterValues, filtersSchema } from './filtersSchema';

export function FiltersScreen({ navigation }: ScreenProps<'Filters'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { filters, searchQuery } = useAppSelector((state) => state.shop);
  const { data: makes = [] } = useListVehicleMakesQuery();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filtersSchema),
    mode: 'onTouched',
    defaultValues: buildFilterValues(filters),
  });

  const [values] = useDebounce(useWatch({ control }), SEARCH_DEBOUNCE_MS);
  const previewFilters = filtersSchema.safeParse(values).data;
  const matchCount = useListVehiclesQuery(previewFilters ? { ...previewFilters, searchQuery, limit: 1 } : skipToken)
    .currentData?.total_count;

  const applyFilters = handleSubmit((newFilters) => {
    dispatch(filtersChanged(newFilters));
    navigation.goBack();
  });

  const boundProps = { control, inputMode: 'numeric', placeholder: t('shop.filters.any') } as const;
  return (
    <Screen
      title={t('shop.filters.title')}
      background="surface"
      headerAction={
        <Button variant="text" label={t('shop.filters.reset')} onPress={() => reset(buildFilterValues({}))} />
      }
      footer={
        <Button
          label={
            typeof matchCount === 'number'
              ? t('shop.filters.showCount', { vehicles: formatVehicleCount(matchCount) })
              : t('shop.filters.show')
          }
          onPress={applyFilters}
        />
      }
    >
      <Stack gap="xl">
        <ChipsField
          control={control}
          name="type"
          label={t('vehicle.fields.type')}
          options={getVehicleTypeOptions('plural')}
          columnCount={3}
        />
        <FieldRow>
          <MoneyField {...boundProps} name="priceMinCents" label={t('shop.filters.priceMin')} />
          <MoneyField {...boundProps} name="priceMaxCents" label={t('shop.filters.priceMax')} />
        </FieldRow>
        <FieldRow>
          <TextField {...boundProps} name="yearMin" label={t('shop.filters.yearMin')} />
          <TextField {...boundProps} name="yearMax" label={t('shop.filters.yearMax')} />
        </FieldRow>
        <TextField {...boundProps} name="mileageMax" label={t('shop.filters.mileageMax')} />
        {makes.length > 0 && (
          <ChipsField
            control={control}
            name="make"
            label={t('vehicle.fields.make')}
            options={makes.map((make) => ({ value: make, label: make }))}
          />
        )}
      </Stack>
    </Screen>
  );
}
