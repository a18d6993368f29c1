import { readFileSync } from 'node:fs';

import { createElement } from 'react';

import type { DeviceAdapters } from '@/device';
import type { DatePickerProps } from '@/device/datePicker';
import type { LocalFile } from '@/device/files';

import { createBarcodeScanner } from './adapters/barcodeScanner';
import { createLocation } from './adapters/location';
import { createMap } from './adapters/map';
import { TEST_PHOTO_PATH } from './testApi';

export const TEST_PHOTO: LocalFile = { uri: TEST_PHOTO_PATH, name: 'photo.jpg', type: 'image/jpeg' };

/** Returns stand-ins that a test can inspect and override. A `LocalFile.uri` is a path on this machine. */
export function createTestDevice() {
  let storedToken: string | null = null;
  let isOffline = false;
  let connectivityListener = (_isOffline: boolean) => {};

  const adapters = {
    barcodeScanner: createBarcodeScanner(),
    location: createLocation(),
    map: createMap(),
    connectivity: {
      subscribe(listener) {
        connectivityListener = listener;
        listener(isOffline);
        return () => {};
      },
    },
    datePicker: {
      // Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`.
      DatePicker: ({ label, onChange }: DatePickerProps) => createElement('View', { 'aria-label': label, onChange }),
    },
    files: {
      pick: jest.fn(async (): Promise<LocalFile | null> => null),
      async createFormData({ uri, name, type }) {
        const formData = new FormData();
        formData.append('file', new File([readFileSync(uri)], name, { type }));
        return formData;
      },
      saveDraftFile: async (file) => file,
      resolveDraftFile: jest.fn((file: LocalFile) => file),
      deleteDraftFiles: jest.fn(),
    },
    photos: {
      pickFromLibrary: jest.fn(async (_limit: number) => [TEST_PHOTO]),
      takePhoto: jest.fn(async (): Promise<LocalFile[] | 'permission_denied'> => [TEST_PHOTO]),
    },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    tokenStorage: {
      read: async () => storedToken,
      write: async (token) => void (storedToken = token),
      clear: async () => void (storedToken = null),
    },
  } satisfies DeviceAdapters;

  return {
    ...adapters,
    isOffline: () => isOffline,
    setOffline(value: boolean) {
      isOffline = value;
      connectivityListener(value);
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
