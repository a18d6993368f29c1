import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { getVehicleTypeOptions } from '@/components/vehicle/vehicleTypes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filtersChanged, type VehicleFilters } from '@/store/shopSlice';
import { formatCents } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';

const BOUND_FORMATTERS = {
  priceMinCents: formatCents,
  priceMaxCents: formatCents,
  yearMin: String,
  yearMax: String,
  mileageMax: formatNumber,
};

/** Returns a label for each make and bound that is set, with the change that removes it. */
function listAppliedFilters(filters: VehicleFilters, t: TFunction): { label: string; removal: VehicleFilters }[] {
  const makes = filters.make ?? [];
  const boundNames = Object.keys(BOUND_FORMATTERS) as (keyof typeof BOUND_FORMATTERS)[];
  return [
    ...makes.map((make) => ({ label: make, removal: { make: makes.filter((each) => each !== make) } })),
    ...boundNames.flatMap((name) => {
      const bound = filters[name] ?? null;
      if (bound === null) return [];
      return {
        label: t(`shop.filters.applied.${name}`, { value: BOUND_FORMATTERS[name](bound) }),
        removal: { [name]: null },
      };
    }),
  ];
}

export function FilterChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.shop.filters);
  const selectedTypes = filters.type ?? [];
  const applyChange = (change: VehicleFilters) => dispatch(filtersChanged({ ...filters, ...change }));

  return (
    <ChipRow>
      {listAppliedFilters(filters, t).map(({ label, removal }) => (
        <Chip key={label} kind="removable" label={label} onPress={() => applyChange(removal)} />
      ))}
      <Chip label={t('common.all')} isSelected={selectedTypes.length === 0} onPress={() => applyChange({ type: [] })} />
      {getVehicleTypeOptions('plural').map(({ value: type, ...option }) => (
        <Chip
          key={type}
          {...option}
          isSelected={selectedTypes.includes(type)}
          onPress={() => applyChange({ type: [type] })}
        />
      ))}
    </ChipRow>
  );
}
