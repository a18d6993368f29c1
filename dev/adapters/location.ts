import type { LocationAdapter } from '@/device/location';

export const location: LocationAdapter = {};
