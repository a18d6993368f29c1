import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

/** Picks one photo, and returns the sizes that it was resized to. */
async function pickPhoto(width: number, height: number) {
  const image = { saveAsync: async () => ({ uri: 'file:///photo.jpg' }), release() {} };
  const resize = jest.fn();
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => image, release() {} } as never);
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width, height }] });
  await photos.pickFromLibrary(1);
  return resize.mock.calls.flat();
}

function setCameraPermission(granted: boolean) {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

test.each([
  [4_032, 3_024, [{ width: 2_560 }]],
  [3_024, 4_032, [{ height: 2_560 }]],
  [2_560, 1_440, []],
])('limits the longer edge of a photo of %i × %i pixels', async (width, height, expectedSizes) => {
  expect(await pickPhoto(width, height)).toEqual(expectedSizes);
});

test('reports a denied camera', async () => {
  setCameraPermission(false);

  expect(await photos.takePhoto()).toBe('permission_denied');
});

test('reports a permission that is denied when the camera opens', async () => {
  setCameraPermission(true);
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photos.takePhoto()).toBe('permission_denied');
});
