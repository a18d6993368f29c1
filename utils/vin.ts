export const STANDARD_VIN_LENGTH = 17;
export const HULL_NUMBER_LENGTH = 12;
export const FIRST_STANDARD_VIN_YEAR = 1981;

const MIN_SERIAL_NUMBER_LENGTH = 5;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its index in this string, modulo 10 (49 CFR 565.15).
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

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
