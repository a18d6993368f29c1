import type { ConditionReport } from '@/api/generated/endpoints';

export const INSPECTION_AREAS = [
  'tires',
  'brakes',
  'controls',
  'lights',
  'fluids',
  'chassis',
] as const satisfies (keyof ConditionReport)[];

export type InspectionArea = (typeof INSPECTION_AREAS)[number];
