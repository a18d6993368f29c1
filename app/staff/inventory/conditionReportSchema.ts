import { t } from 'i18next';
import { z } from 'zod';

import type { AreaInspection, ConditionReport } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { buildFormPhotos, photoKeysSchema } from '@/components/photos/photoSchema';
import { INSPECTION_AREAS, type InspectionArea } from '@/components/vehicle/inspectionAreas';
import { createTextSchema } from '@/utils/fieldSchemas';

const PASSED_INSPECTION: AreaInspection = { is_applicable: true, note: '', flaws: [] };

const flawSchema = z.object({
  description: createTextSchema(limits.Flaw.description),
  photo_key: photoKeysSchema
    .transform(([photoKey]) => photoKey)
    .pipe(z.string({ error: () => t('shop.reportEditor.photoRequired') })),
});

const inspectionSchema = z.object({
  is_applicable: z.boolean(),
  note: createTextSchema(limits.AreaInspection.note),
  flaws: z.array(flawSchema),
});

export const conditionReportSchema = z.record(z.enum(INSPECTION_AREAS), inspectionSchema);

type ConditionReportValues = z.input<typeof conditionReportSchema>;

/** Without a `report`, every area starts as passed. */
export function buildConditionReportValues(report?: ConditionReport): ConditionReportValues {
  function buildInspectionValues(area: InspectionArea) {
    const { flaws, ...inspection } = report?.[area] ?? PASSED_INSPECTION;
    return { ...inspection, flaws: flaws.map((flaw) => ({ ...flaw, photo_key: buildFormPhotos([flaw.photo_key]) })) };
  }

  return Object.fromEntries(
    INSPECTION_AREAS.map((area) => [area, buildInspectionValues(area)]),
  ) as ConditionReportValues;
}
