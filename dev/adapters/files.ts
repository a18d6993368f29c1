import type { FilesAdapter, LocalFile } from '@/device/files';
import type { PhotosAdapter } from '@/device/photos';

const DRAFT_PHOTO_WIDTH = 640;

function pickFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({ uri: URL.createObjectURL(file), name: file.name, type: file.type })),
      );
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

export const photos: PhotosAdapter = {
  pickFromLibrary: (limit) => pickFiles('image/jpeg,.heic', limit > 1),
  takePhoto: () => pickFiles('image/jpeg,.heic', false),
};

export const files: FilesAdapter = {
  pick: async (mimeTypes) => (await pickFiles(mimeTypes.join(), false))[0] ?? null,
  async createFormData(file) {
    const formData = new FormData();
    formData.append('file', await readBlob(file), file.name);
    return formData;
  },
  // A small data URL survives a reload and fits local storage. Chromium cannot decode HEIC, which stays a blob URL.
  async saveDraftFile(file) {
    const bitmap = await createImageBitmap(await readBlob(file), { resizeWidth: DRAFT_PHOTO_WIDTH }).catch(() => null);
    if (!bitmap) return file;
    const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width, height: bitmap.height });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    return { ...file, uri: canvas.toDataURL('image/jpeg') };
  },
  resolveDraftFile: (file) => file,
  deleteDraftFiles() {},
};
