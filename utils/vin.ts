import { WMIS_BY_MAKE } from '@/constants/manufacturers';

export const STANDARD_VIN_LENGTH = 17;
export const HULL_NUMBER_LENGTH = 12;
export const FIRST_STANDARD_VIN_YEAR = 1981;

const MIN_SERIAL_NUMBER_LENGTH = 5;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its index in this string, modulo 10 (49 CFR 565.15).
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const YEAR_CODE_INDEX = 9;
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;

export type IdentifierKind = 'vin' | 'hull_number' | 'serial_number';

export type VinErrorCode =
  | 'vin_characters'
  | 'vin_forbidden_letter'
  | 'vin_length'
  | 'vin_check_digit'
  | 'hull_number_length'
  | 'serial_number_length';

export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function calculateCheckDigit(vin: string): string {
  const total = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return '0123456789X'.charAt(total % 11);
}

export function findVinError(text: string, kind: IdentifierKind = 'vin'): VinErrorCode | null {
  const vin = normalizeVin(text);
  if (!/^[A-Z0-9]*$/.test(vin)) return 'vin_characters';
  if (kind === 'hull_number') return vin.length === HULL_NUMBER_LENGTH ? null : 'hull_number_length';
  if (kind === 'serial_number') {
    return vin.length >= MIN_SERIAL_NUMBER_LENGTH && vin.length <= STANDARD_VIN_LENGTH ? null : 'serial_number_length';
  }
  if (/[IOQ]/.test(vin)) return 'vin_forbidden_letter';
  if (vin.length !== STANDARD_VIN_LENGTH) return 'vin_length';
  return vin.charAt(CHECK_DIGIT_INDEX) === calculateCheckDigit(vin) ? null : 'vin_check_digit';
}

export function isValidVin(text: string): boolean {
  return findVinError(text) === null;
}

/** Returns the VIN in a scan, which can carry other characters, most often a leading "I" for an import. */
export function extractVinFromBarcode(barcode: string): string | null {
  const runs: string[] = barcode.toUpperCase().match(/[A-HJ-NPR-Z0-9]{17,}/g) ?? [];
  const candidates = runs.flatMap((run) =>
    Array.from({ length: run.length - STANDARD_VIN_LENGTH + 1 }, (_, start) =>
      run.slice(start, start + STANDARD_VIN_LENGTH),
    ),
  );
  // An off-road or imported vehicle can have a VIN without a valid check digit.
  return candidates.find(isValidVin) ?? runs.find((run) => run.length === STANDARD_VIN_LENGTH) ?? null;
}

/** Year codes repeat every 30 years, and the position-7 rule that tells cars apart does not hold for powersports. */
export function suggestModelYear(text: string, currentYear = new Date().getFullYear()): number | null {
  const vin = normalizeVin(text);
  const codeIndex = vin.length === STANDARD_VIN_LENGTH ? YEAR_CODES.indexOf(vin.charAt(YEAR_CODE_INDEX)) : -1;
  if (codeIndex === -1) return null;
  const earliestYear = FIRST_CODED_YEAR + codeIndex;
  const cycleCount = Math.floor((currentYear + 1 - earliestYear) / YEAR_CODES.length);
  return earliestYear + cycleCount * YEAR_CODES.length;
}

export function suggestMake(text: string): string | null {
  const vin = normalizeVin(text);
  if (vin.length !== STANDARD_VIN_LENGTH) return null;
  return Object.entries(WMIS_BY_MAKE).find(([, wmis]) => wmis.some((wmi) => vin.startsWith(wmi)))?.[0] ?? null;
}
