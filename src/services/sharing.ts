import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /** Resolves to 'copied' where there is no share sheet and the clipboard took the text. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(file: SharedFile): Promise<void> | void;
  deleteSharedFiles(): void;
}

export function createSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared');
  return {
    async shareText(text) {
      await Share.share({ message: text });
      return 'shared';
    },
    // The file stays afterwards: the receiving app may read it once the sheet has closed.
    async shareFile({ name, mimeType, content }) {
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    deleteSharedFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
