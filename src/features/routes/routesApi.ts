import { routesEndpoint, type Route } from '@fairlead/domain/routes/routeEndpoints';
import { createStoredQuery } from '../../store/queries';
import { selectQueryEntry } from '../../store/queriesSlice';
import { showStorageFailure } from '../../store/storageFailure';
import type { AppThunk } from '../../store/types';
import type { ColorScheme } from '../../theme/colors';

export const routesQuery = createStoredQuery('routes', routesEndpoint, {});

/**
 * Removes the images no longer in use and prefetches those of `routes`, one download at a time.
 * On a cellular connection, an image is downloaded only when its route is opened.
 */
export function syncRouteImages(
  routes: Route[],
  scheme: ColorScheme,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { imageCache, network }) => {
    const imageUrls = routes.flatMap((route) => route.imageUrls ?? []);
    const urlsInUse = imageUrls.flatMap(({ light, dark }) => [light, dark]);
    await imageCache.removeAllExcept(urlsInUse).catch(showStorageFailure);
    if (await network.isCellular()) return;
    for (const urls of imageUrls) {
      const wasDeleted = selectQueryEntry(getState(), routesQuery.key).data === undefined;
      if (signal.aborted || wasDeleted) return;
      // After one failure the rest would fail too. The next refresh resumes here.
      if (!(await imageCache.loadUri(urls[scheme]))) return;
    }
  };
}
