import { t } from 'i18next';

import { zipCodeSchema } from './fieldSchemas';
import { findZipCentroid } from './zipCodes';

/** A ZIP that has a centroid in the bundled table, so it can stand in for the device's location. */
export const knownZipSchema = zipCodeSchema.refine((zip) => findZipCentroid(zip) !== null, {
  error: () => t('account.unknownZip'),
});
