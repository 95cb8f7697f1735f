import { clear, createStore, del, get, set } from 'idb-keyval';
import type { ResponseCache } from './responseCache';

export function createResponseCache(): ResponseCache {
  const store = createStore('fairlead', 'responses');
  return {
    read: (key) => get<string>(key, store),
    write: (key, text) => set(key, text, store),
    remove: (key) => del(key, store),
    clear: () => clear(store),
  };
}
