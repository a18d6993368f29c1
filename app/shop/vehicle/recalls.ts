import type { VehicleDetail } from '@/api/generated/endpoints';

type RecallLookup = { agency: 'nhtsa' | 'cpsc' | 'uscg'; url: string };

const NHTSA_RECALLS_URL = 'https://www.nhtsa.gov/recalls';

/** NHTSA covers only road vehicles, so its look-up would report no recalls for the others, whatever their record. */
export function getRecallLookup({
  type,
  vin,
  vin_format,
}: Pick<VehicleDetail, 'type' | 'vin' | 'vin_format'>): RecallLookup {
  switch (type) {
    case 'watercraft':
      return { agency: 'uscg', url: 'https://uscgboating.org/content/recalls.php' };
    case 'atv':
    case 'utv':
    case 'snowmobile':
      return { agency: 'cpsc', url: 'https://www.cpsc.gov/Recalls' };
    case 'motorcycle':
    case 'other':
      return {
        agency: 'nhtsa',
        url: vin_format === 'standard' ? `${NHTSA_RECALLS_URL}?vin=${vin}` : NHTSA_RECALLS_URL,
      };
  }
}
