import { importLocations } from '../locations/importLocations';
import { importRates } from '../rates/importer';
import { importSchedules } from '../schedules/importSchedules';
import { importEvents } from '../tracking/importer';
import type { Importer } from './importer';

/** The kinds that a carrier's systems can also POST to `/api/feeds/KIND`. */
export const FEED_IMPORTERS: Record<string, Importer> = {
  schedules: importSchedules,
  events: importEvents,
};

export const FILE_IMPORTERS: Record<string, Importer> = {
  ...FEED_IMPORTERS,
  locations: importLocations,
  rates: importRates,
};
