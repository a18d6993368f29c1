import { t } from 'i18next';

import type { VehicleType } from '@/api/generated/endpoints';
import type { IconName } from '@/constants/icons';

export const VEHICLE_TYPE_ICONS: Record<VehicleType, IconName> = {
  motorcycle: 'motorbike',
  atv: 'atv',
  utv: 'car-lifted-pickup',
  snowmobile: 'snowmobile',
  watercraft: 'waves',
  other: 'moped',
};

export const VEHICLE_TYPES = Object.keys(VEHICLE_TYPE_ICONS) as VehicleType[];

export function getVehicleTypeOptions(form: 'singular' | 'plural') {
  return VEHICLE_TYPES.map((type) => ({
    value: type,
    label: t(`vehicle.type.${type}.${form}`),
    icon: VEHICLE_TYPE_ICONS[type],
  }));
}
