import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

type RemoteFile = { url: string; headers: Record<string, string>; fileName: string; mimeType: string };

export type SharingAdapter = {
  shareText: (message: string) => Promise<void>;
  /** Downloads the file and opens the system sheet, from which the user views, saves or sends it. */
  shareFile: (file: RemoteFile) => Promise<void>;
};

export const sharing: SharingAdapter = {
  // expo-sharing takes only local files, and Android drops Share's `url`, so a link goes in `message`.
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
