import { Directory, File, Paths } from 'expo-file-system';

/** PNG images on the device, by file name. */
export interface ImageStorage {
  /** A URI that an image view can show without a connection. */
  findUri(fileName: string): Promise<string | undefined> | string | undefined;
  write(fileName: string, bytes: ArrayBuffer): Promise<void>;
  removeAllExcept(fileNames: string[]): Promise<void> | void;
}

export function createImageStorage(): ImageStorage {
  // The system may purge Paths.cache and expo-image's disk cache, and offline copies must stay.
  const directory = new Directory(Paths.document, 'images');
  return {
    findUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : undefined;
    },
    async write(fileName, bytes) {
      directory.create({ idempotent: true });
      // A full disk then fails on the temporary file and leaves no truncated image.
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(new Uint8Array(bytes));
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    removeAllExcept(fileNames) {
      if (!directory.exists) return;
      for (const file of directory.list()) if (!fileNames.includes(file.name)) file.delete();
    },
  };
}
