import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { ImageStorage } from './imageStorage';

/** Unlike an object URL, a data URL needs no revoking. */
function toDataUrl(bytes: ArrayBuffer): string {
  const characters = Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte));
  return `data:image/png;base64,${btoa(characters.join(''))}`;
}

export function createImageStorage(): ImageStorage {
  const store = createStore('fairlead-images', 'images');
  return {
    findUri: (fileName) => get<string>(fileName, store),
    write: (fileName, bytes) => set(fileName, toDataUrl(bytes), store),
    async removeAllExcept(fileNames) {
      const storedNames = await keys<string>(store);
      await delMany(
        storedNames.filter((name) => !fileNames.includes(name)),
        store,
      );
    },
  };
}
