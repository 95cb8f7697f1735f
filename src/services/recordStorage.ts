import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { subscribeToForeground } from '../utils/appState';

/** Small records and settings, one key each. */
export interface RecordStorage {
  readAll(): Promise<Map<string, string>>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
  /** Fires when another writer, a second tab or the background task, may have changed a record. */
  onExternalChange(handleChange: () => void): void;
}

export function createRecordStorage(): RecordStorage {
  return {
    async readAll() {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      return new Map(entries.filter((entry): entry is [string, string] => entry[1] !== null));
    },
    write: (key, text) => AsyncStorage.setItem(key, text),
    remove: (key) => AsyncStorage.removeItem(key),
    // AsyncStorage.clear() rejects on iOS when nothing has been stored.
    clear: async () => {
      const keys = await AsyncStorage.getAllKeys();
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
    onExternalChange(handleChange) {
      if (Platform.OS === 'web') window.addEventListener('storage', handleChange);
      else subscribeToForeground(handleChange);
    },
  };
}
