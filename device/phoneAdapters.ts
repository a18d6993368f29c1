import type { DeviceAdapters } from '.';
import { barcodeScanner } from './barcodeScanner';
import { connectivity } from './connectivity';
import { datePicker } from './datePicker';
import { files } from './files';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const phoneAdapters: DeviceAdapters = {
  barcodeScanner,
  connectivity,
  datePicker,
  files,
  location,
  map,
  photos,
  sharing,
  tokenStorage,
};
