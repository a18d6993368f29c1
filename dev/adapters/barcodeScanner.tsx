import type { BarcodeScannerAdapter } from '@/device/barcodeScanner';

export const barcodeScanner: BarcodeScannerAdapter = {};
