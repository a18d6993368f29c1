export type BarcodeScannerAdapter = object;

export const barcodeScanner: BarcodeScannerAdapter = {};
