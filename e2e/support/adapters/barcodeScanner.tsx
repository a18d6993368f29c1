import { createElement } from 'react';

import type { ScannerViewProps } from '@/device/barcodeScanner';

export function createBarcodeScanner() {
  return {
    requestPermission: jest.fn(async () => true),
    // Scan with `fireEvent(screen.getByLabelText('Camera'), 'scan', barcode)`.
    ScannerView: ({ onScan }: ScannerViewProps) => createElement('View', { 'aria-label': 'Camera', onScan }),
  };
}
