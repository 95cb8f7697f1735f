import { createHash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getPortMarkers } from '@fairlead/domain/routes/rotation';
import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import { compressJson } from '../http/gzipJson';
import { MAP_STYLE_VERSION } from './image/mapStyle';
import type { RouteImageSpec } from './image/renderRouteImage';
import type { StoredRoute } from './queries';
import { findSeaPath } from './seaPath/findSeaPath';

const IMAGE_HASH_LENGTH = 20;

export interface RouteCatalog {
  /** The answer of /routes. Its paths make it too large to compress for each request. */
  compressedRoutes: Buffer;
  /** By file name, which is a hash of the spec: an edited route gets a new URL. */
  imageSpecs: Map<string, RouteImageSpec>;
}

/** Adds a sea path to each route that has none, and the URLs of its images. */
export async function buildRouteCatalog(storedRoutes: StoredRoute[]): Promise<RouteCatalog> {
  const routes: Route[] = [];
  const imageSpecs = new Map<string, RouteImageSpec>();

  function registerImage(spec: RouteImageSpec): string {
    const hash = createHash('sha256').update(JSON.stringify([MAP_STYLE_VERSION, spec]));
    const fileName = `${hash.digest('hex').slice(0, IMAGE_HASH_LENGTH)}.png`;
    imageSpecs.set(fileName, spec);
    return `/api/routes/images/${fileName}`;
  }

  for (const route of storedRoutes) {
    const path =
      route.path.length > 0
        ? route.path
        : findSeaPath(route.ports.flatMap(({ coordinates }) => coordinates ?? []));
    const markers = getPortMarkers(route.ports);
    const imageUrls =
      path.length < 2
        ? null
        : {
            light: registerImage({ path, markers, scheme: 'light' }),
            dark: registerImage({ path, markers, scheme: 'dark' }),
          };
    routes.push({ ...route, path, imageUrls });
    await yieldToEventLoop();
  }
  return { compressedRoutes: compressJson(routes), imageSpecs };
}
