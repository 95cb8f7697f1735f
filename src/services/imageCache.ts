import { REQUEST_TIMEOUT_MS } from './apiClient';
import type { ImageStorage } from './imageStorage';

/** Backend images kept for offline use. A URL ends in a content hash, so a copy never expires. */
export interface ImageCache {
  findStoredUri(url: string): Promise<string | undefined>;
  /** Downloads the image unless it is stored. Never rejects: a failed download gives undefined. */
  loadUri(url: string): Promise<string | undefined>;
  removeAllExcept(urls: string[]): Promise<void>;
  /** Also aborts the downloads in progress. */
  clear(): Promise<void>;
}

function getFileName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

async function downloadImage(
  url: string,
  download: AbortController,
): Promise<ArrayBuffer | undefined> {
  if (download.signal.aborted) return undefined;
  const timer = setTimeout(() => download.abort(), REQUEST_TIMEOUT_MS);
  try {
    // A copy in the browser's HTTP cache would outlive "Delete all local data".
    const response = await fetch(url, { cache: 'no-store', signal: download.signal });
    // A Wi-Fi sign-in page also answers 200.
    const isImage = response.ok && response.headers.get('Content-Type') === 'image/png';
    return isImage ? await response.arrayBuffer() : undefined;
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

export function createImageCache(apiUrl: string, storage: ImageStorage): ImageCache {
  const pendingDownloads = new Set<AbortController>();

  async function findStoredUri(url: string): Promise<string | undefined> {
    try {
      return await storage.findUri(getFileName(url));
    } catch {
      return undefined;
    }
  }

  async function storeImage(url: string, download: AbortController): Promise<string | undefined> {
    const absoluteUrl = new URL(url, apiUrl).href;
    const bytes = await downloadImage(absoluteUrl, download);
    if (!bytes || download.signal.aborted) return undefined;
    // With full storage the image still shows, from the server.
    await storage.write(getFileName(url), bytes).catch(() => undefined);
    return (await findStoredUri(url)) ?? absoluteUrl;
  }

  return {
    findStoredUri,
    async loadUri(url) {
      const download = new AbortController();
      pendingDownloads.add(download);
      const uri = (await findStoredUri(url)) ?? (await storeImage(url, download));
      pendingDownloads.delete(download);
      return uri;
    },
    removeAllExcept: async (urls) => storage.removeAllExcept(urls.map(getFileName)),
    async clear() {
      for (const download of pendingDownloads) download.abort();
      await storage.removeAllExcept([]);
    },
  };
}
