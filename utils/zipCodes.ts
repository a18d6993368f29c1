import type { Coordinates } from './geo';

/**
 * Maps the first three digits of a ZIP to its rows, separated by spaces. A row is the last two digits, the latitude
 * and the longitude in hundredths of a degree: `{ "288": "01,3560,-8256 …" }`. The data is from GeoNames (CC BY 4.0),
 * federalgovernmentzipcodes.us and the US Census Bureau; dev/buildZipTable.mts builds the table.
 */
type ZipTable = Partial<Record<string, string>>;

function loadZipTable(): ZipTable {
  return require('@/assets/data/zip-centroids.json');
}

/** Returns the five digits of a ZIP or a ZIP+4, or null for any other text. */
export function parseZipCode(text: string): string | null {
  return /^(\d{5})(?:[- ]?\d{4})?$/.exec(text.trim())?.[1] ?? null;
}

/** Returns null when `text` is not a ZIP or a ZIP+4 in the bundled table. */
export function findZipCentroid(text: string): Coordinates | null {
  const zipCode = parseZipCode(text);
  if (zipCode === null) {
    return null;
  }
  const rows = loadZipTable()[zipCode.slice(0, 3)]?.split(' ');
  const row = rows?.find((candidate) => candidate.startsWith(zipCode.slice(3)));
  if (row === undefined) {
    return null;
  }
  const [, lat, lng] = row.split(',');
  return { lat: Number(lat) / 100, lng: Number(lng) / 100 };
}
