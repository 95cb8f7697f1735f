import type { Database } from '../../server/src/db/database';
import { seedOffices } from './offices';
import { seedNetwork } from './seedNetwork';

export async function seedDemoCarrier(db: Database, _now: Date): Promise<void> {
  await seedNetwork(db);
  await seedOffices(db);
}
