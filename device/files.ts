import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

export type LocalFile = { uri: string; name: string; type: string };

export type FilesAdapter = {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pick: (mimeTypes: string[]) => Promise<LocalFile | null>;
  /** Returns a multipart form whose `file` part is `file`. */
  createFormData: (file: LocalFile) => Promise<FormData>;
  /** Copies `file` out of the cache, which the system may clear, so that a draft can keep it. */
  saveDraftFile: (file: LocalFile) => Promise<LocalFile>;
  /** Returns a saved file at its current URI. iOS moves the app's directories when the app is updated. */
  resolveDraftFile: (file: LocalFile) => LocalFile;
  deleteDraftFiles: () => void;
};

function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'drafts');
}

function getDraftFile({ uri }: LocalFile): File {
  return new File(getDraftDirectory(), Paths.basename(uri));
}

export const files: FilesAdapter = {
  async pick(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    // Android fails an upload whose part has no MIME type.
    return asset ? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' } : null;
  },
  async createFormData(file) {
    const formData = new FormData();
    // React Native streams a `{uri, name, type}` part from disk; the DOM types know only Blob.
    formData.append('file', file as unknown as Blob);
    return formData;
  },
  async saveDraftFile(file) {
    getDraftDirectory().create({ idempotent: true });
    const copy = getDraftFile(file);
    await new File(file.uri).copy(copy);
    return { ...file, uri: copy.uri };
  },
  resolveDraftFile: (file) => ({ ...file, uri: getDraftFile(file).uri }),

  deleteDraftFiles() {
    const directory = getDraftDirectory();
    if (directory.exists) directory.delete();
  },
};
