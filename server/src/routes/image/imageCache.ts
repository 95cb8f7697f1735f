import { LRUCache } from 'lru-cache';
import { renderRouteImage, type RouteImageSpec } from './renderRouteImage';

const MAX_CACHE_BYTES = 40 * 1024 * 1024;

/** `fetch(key, { context: spec })` renders a PNG on first use. */
export function createImageCache(): LRUCache<string, Buffer, RouteImageSpec> {
  let lastRender: Promise<unknown> = Promise.resolve();
  return new LRUCache<string, Buffer, RouteImageSpec>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePng, { context: spec }) => {
      // One render at a time bounds memory, and lets other requests run between two renders.
      const render = lastRender.then(() => renderRouteImage(spec));
      lastRender = render.catch(() => undefined);
      return render;
    },
  });
}
