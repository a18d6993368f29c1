/** The endpoints whose replies are stored for offline reading. Staff and financial data are never listed here. */
export const PUBLIC_OFFLINE_ENDPOINTS = [
  'contentPages',
  'devicePosition',
  'eventPages',
  'getContentItem',
  'getEvent',
  'getPlace',
  'getStorePolicy',
  'getVehicle',
  'listVehicleMakes',
  'placePages',
  'vehiclePages',
];

const USER_OFFLINE_ENDPOINTS = ['getProfile', 'listSavedVehicleIds', 'savedVehiclePages'];

export const OFFLINE_ENDPOINTS = [...PUBLIC_OFFLINE_ENDPOINTS, ...USER_OFFLINE_ENDPOINTS];
