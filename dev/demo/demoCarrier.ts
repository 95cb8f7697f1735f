import type { Database } from '../../server/src/db/database';
import { seedFeeds } from './feeds/feeds';
import { seedNews } from './news';
import { seedOffices } from './offices';
import { seedRates } from './prices/rates';
import { seedTariffs } from './prices/tariffs';
import { seedNetwork } from './seedNetwork';

/** Dates the demo carrier from `now`. It can run again later, and keeps the rows of others. */
export async function seedDemoCarrier(db: Database, now: Date): Promise<void> {
  await seedNetwork(db);
  await seedFeeds(db, now);
  await seedTariffs(db, now);
  await seedRates(db, now);
  await seedNews(db, now);
  await seedOffices(db);
}
