import type { Importer } from './importer';

/** The kinds that a carrier's systems can also POST to `/api/feeds/KIND`. */
export const FEED_IMPORTERS: Record<string, Importer> = {};

export const FILE_IMPORTERS: Record<string, Importer> = {
  ...FEED_IMPORTERS,
};
