import type { DeviceAdapters } from '@/device';

import { barcodeScanner } from './barcodeScanner';
import { datePicker } from './datePicker';
import { files, photos } from './files';
import { location } from './location';
import { map } from './map';

const TOKEN_KEY = 'session-token';

export const browserAdapters: DeviceAdapters = {
  barcodeScanner,
  datePicker,
  files,
  location,
  map,
  photos,
  connectivity: {
    subscribe(listener) {
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        addEventListener(eventName, () => listener(!navigator.onLine), { signal: controller.signal });
      }
      listener(!navigator.onLine);
      return () => controller.abort();
    },
  },
  sharing: {
    async shareText(message) {
      prompt('Copy this to share it', message);
    },
    async shareFile({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
      const href = URL.createObjectURL(await response.blob());
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  },
  tokenStorage: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
};
