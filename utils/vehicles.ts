import { t } from 'i18next';

import { formatNumber } from './numbers';

export const CONDITION_GRADES = [5, 4, 3, 2, 1] as const;

type ConditionGrade = (typeof CONDITION_GRADES)[number];

export function formatVehicleTitle({ year, make, model }: { year: number; make: string; model: string }): string {
  return `${year} ${make} ${model}`;
}

type Readings = { mileage: number | null; engine_hours: number | null };

export function usesEngineHours(vehicle: Readings): boolean {
  return vehicle.mileage === null && vehicle.engine_hours !== null;
}

/** Returns the mileage, else the engine hours, else null when the vehicle has no reading. */
export function formatVehicleUsage(vehicle: Readings): string | null {
  if (vehicle.mileage !== null) return t('vehicle.miles', { miles: formatNumber(vehicle.mileage) });
  if (vehicle.engine_hours !== null) return t('vehicle.hours', { hours: formatNumber(vehicle.engine_hours) });
  return null;
}

export function formatCondition(grade: number): string {
  return t(`vehicle.condition.${grade as ConditionGrade}.label`);
}

export function describeCondition(grade: number): string {
  return t(`vehicle.condition.${grade as ConditionGrade}.description`);
}
