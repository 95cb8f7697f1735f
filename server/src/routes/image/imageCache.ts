import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { renderRouteImage, type RouteImageSpec } from './renderRouteImage';

const MAX_CACHE_BYTES = 40 * 1024 * 1024;

/** `fetch(key, { context: spec })` renders a PNG on first use. */
export function createImageCache(): LRUCache<string, Buffer, RouteImageSpec> {
  // One render at a time bounds memory, and lets other requests run between two renders.
  const enqueueRender = pLimit(1);
  return new LRUCache<string, Buffer, RouteImageSpec>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePng, { context: spec }) => enqueueRender(renderRouteImage, spec),
  });
}
