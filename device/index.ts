import { createContext, use } from 'react';

import type { BarcodeScannerAdapter } from './barcodeScanner';
import type { ConnectivityAdapter } from './connectivity';
import type { DatePickerAdapter } from './datePicker';
import type { FilesAdapter } from './files';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PhotosAdapter } from './photos';
import type { SharingAdapter } from './sharing';
import type { TokenStorageAdapter } from './tokenStorage';

/** Everything that needs a phone. Each entry point passes its own implementation to `App`. */
export type DeviceAdapters = {
  barcodeScanner: BarcodeScannerAdapter;
  connectivity: ConnectivityAdapter;
  datePicker: DatePickerAdapter;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  photos: PhotosAdapter;
  sharing: SharingAdapter;
  tokenStorage: TokenStorageAdapter;
};

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceContext');
  return device;
}
