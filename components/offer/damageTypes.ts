import { t } from 'i18next';

import type { DamageType } from '@/api/generated/endpoints';

export const DAMAGE_TYPES = [
  'scratches',
  'dents_or_cracks',
  'rust',
  'worn_tires',
  'torn_seat',
  'leaks',
  'engine',
  'electrical',
  'crash',
] as const satisfies DamageType[];

export function buildDamageOptions(damageTypes: readonly DamageType[]) {
  return damageTypes.map((value) => ({ value, label: t(`sell.damage.${value}`) }));
}

export function formatDamageList(damageTypes: DamageType[], separator = ', '): string {
  return damageTypes.map((damageType) => t(`sell.damage.${damageType}`)).join(separator) || t('sell.facts.none');
}
