import { Directory, File, Paths } from 'expo-file-system';

/** API responses kept for offline use, one file each. */
export interface ResponseCache {
  read(key: string): Promise<string | undefined>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void> | void;
  clear(): Promise<void> | void;
}

export function createResponseCache(): ResponseCache {
  // The system may purge Paths.cache, and offline copies must not disappear.
  const directory = new Directory(Paths.document, 'responses');
  const getFile = (key: string, extension = 'json'): File =>
    new File(directory, `${encodeURIComponent(key).replaceAll('%', '_')}.${extension}`);

  return {
    async read(key) {
      const file = getFile(key);
      return file.exists ? file.text() : undefined;
    },
    async write(key, text) {
      directory.create({ idempotent: true });
      // A full disk then fails on the temporary file and leaves the previous copy whole.
      const temporaryFile = getFile(key, 'tmp');
      temporaryFile.write(text);
      await temporaryFile.move(getFile(key), { overwrite: true });
    },
    remove(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    clear() {
      if (directory.exists) directory.delete();
    },
  };
}
