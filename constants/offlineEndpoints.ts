/** The endpoints whose replies are stored for offline reading. Staff and financial data are never listed here. */
export const OFFLINE_ENDPOINTS = [
  'contentPages',
  'getContentItem',
  'getProfile',
  'getStorePolicy',
  'getVehicle',
  'listSavedVehicleIds',
  'listVehicleMakes',
  'savedVehiclePages',
  'vehiclePages',
];
