import type { MapAdapter } from '@/device/map';

export const map: MapAdapter = {};
