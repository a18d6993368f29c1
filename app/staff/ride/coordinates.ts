import { type Coordinates, roundCoordinates } from '@/utils/geo';
import { findZipCentroid } from '@/utils/zipCodes';

const COORDINATE_DECIMALS = 6;

const DECIMAL = String.raw`-?\d{1,3}(?:\.\d+)?`;
const UNSIGNED = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then optional minutes and seconds, each followed by its symbol or a space. */
const ANGLE = String.raw`(${UNSIGNED})(?:[°\s]+(${UNSIGNED})(?:['\s]+(${UNSIGNED}))?)?[°'"\s]*`;

/** In order of precedence: a Google Maps link holds both the pin (`!3d…!4d…`) and the center of the view (`@…`). */
const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^[([]?\s*(${DECIMAL})°?[,;\s]+(${DECIMAL})°?\s*[)\]]?$`),
  new RegExp(String.raw`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(String.raw`(?:[?&](?:q|ll|query|coordinate)=|geo:)(${DECIMAL})(?:,|%2C)(?:\+|%20)?(${DECIMAL})`, 'i'),
  new RegExp(String.raw`/@(${DECIMAL}),(${DECIMAL})`),
];
const HEMISPHERE_PATTERNS = [
  new RegExp(String.raw`^${ANGLE}[NS][,;\s]*${ANGLE}[EW]$`, 'i'),
  new RegExp(String.raw`^[NS]\s*${ANGLE}[,;\s]*[EW]\s*${ANGLE}$`, 'i'),
];

function findMatch(patterns: RegExp[], text: string): RegExpExecArray | undefined {
  return patterns.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

function calculateDegrees([degrees, minutes = '0', seconds = '0']: (string | undefined)[]): number {
  const isValid = Number(minutes) < 60 && Number(seconds) < 60;
  return isValid ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600 : NaN;
}

function parseDecimalPair(text: string): Coordinates | undefined {
  const match = findMatch(DECIMAL_PATTERNS, text);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

function parseHemispherePair(text: string): Coordinates | undefined {
  const match = findMatch(HEMISPHERE_PATTERNS, text);
  return (
    match && {
      lat: calculateDegrees(match.slice(1, 4)) * (/s/i.test(text) ? -1 : 1),
      lng: calculateDegrees(match.slice(4, 7)) * (/w/i.test(text) ? -1 : 1),
    }
  );
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Returns null for anything else. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"');
  const coordinates = parseDecimalPair(normalizedText) ?? parseHemispherePair(normalizedText);
  const isValid = coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isValid ? roundCoordinates(coordinates, COORDINATE_DECIMALS) : null;
}

/** Also reads a ZIP, as its centroid. */
export function parseLocation(text: string): Coordinates | null {
  return parseCoordinates(text) ?? findZipCentroid(text);
}

export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates, COORDINATE_DECIMALS);
  return `${lat}, ${lng}`;
}

/** Detects the two common mistakes: a longitude without its minus sign, and a longitude given first. */
export function isOutsideNorthAmerica({ lat, lng }: Coordinates): boolean {
  return lat < 10 || lng > -50;
}
