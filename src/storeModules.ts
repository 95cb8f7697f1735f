import { changesModule } from './features/changes/changesSlice';
import { dashboardModule } from './features/dashboard/dashboardSlice';
import { freeTimeModule } from './features/freeTime/freeTimeSlice';
import { newsModule } from './features/news/newsModule';
import { notificationsModule } from './features/notifications/notificationsSlice';
import { placesModule } from './features/places/placesSlice';
import { preferencesModule } from './features/preferences/preferencesSlice';
import { quotationModule } from './features/quotation/quotationSlice';
import { ratesModule } from './features/rates/ratesSlice';
import { routesModule } from './features/routes/routesSlice';
import { scheduleModule } from './features/schedule/scheduleSlice';
import { shipmentsModule } from './features/shipments/shipmentsModule';
import { tariffsModule } from './features/tariffs/tariffsSlice';
import type { StoreModule } from './store/types';

export const STORE_MODULES: StoreModule[] = [
  preferencesModule,
  placesModule,
  shipmentsModule,
  quotationModule,
  newsModule,
  changesModule,
  notificationsModule,
  tariffsModule,
  ratesModule,
  freeTimeModule,
  dashboardModule,
  routesModule,
  scheduleModule,
];
