export type MapAdapter = object;

export const map: MapAdapter = {};
