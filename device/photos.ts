import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile } from './files';

const MAX_EDGE_PIXELS = 2_560;
const JPEG_QUALITY = 0.85;

export type PhotosAdapter = {
  /** Resolves to JPEG files, or to an empty list when the user cancels. */
  pickFromLibrary: (limit: number) => Promise<LocalFile[]>;
  takePhoto: () => Promise<LocalFile[] | 'permission_denied'>;
};

/** The picker returns HEIC and PNG files unchanged, sometimes labelled as JPEG. */
async function encodeAsJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: result.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

async function encodePickedPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const encodedFiles = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) encodedFiles.push(await encodeAsJpeg(asset));
  return encodedFiles;
}

export const photos: PhotosAdapter = {
  async pickFromLibrary(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true };
    return encodePickedPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'permission_denied';
    try {
      return await encodePickedPhotos(await ImagePicker.launchCameraAsync());
    } catch (error) {
      // Before Android 10, `launchCameraAsync` also asks for WRITE_EXTERNAL_STORAGE.
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'permission_denied';
      throw error;
    }
  },
};
