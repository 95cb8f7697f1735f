import type { RouterFactory } from './context';
import { createLocationsRouter } from './locations/router';
import { createNewsRouter } from './news/router';
import { createOfficesRouter } from './offices/router';
import { createOpenApiRouter } from './openApi/router';
import { createPushRouter } from './push/router';
import { createRatesRouter } from './rates/router';
import { createRoutesRouter } from './routes/router';
import { createScheduleRouter } from './schedules/router';
import { createTariffsRouter } from './tariffs/router';
import { createTraceRouter } from './tracking/router';

export const FEATURE_ROUTERS: RouterFactory[] = [
  createTraceRouter,
  createScheduleRouter,
  createOfficesRouter,
  createLocationsRouter,
  createNewsRouter,
  createPushRouter,
  createTariffsRouter,
  createRatesRouter,
  createRoutesRouter,
  createOpenApiRouter,
];
