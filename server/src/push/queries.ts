import type { NewsCategory } from '@fairlead/domain/news/article';
import { eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { pushDevices } from './tables';

const DEVICE_RETENTION_DAYS = 90;

export async function setSubscription(
  db: Queryable,
  { deviceId, category, enabled }: { deviceId: string; category: NewsCategory; enabled: boolean },
): Promise<void> {
  const otherCategories = sql`array_remove(${pushDevices.mutedCategories}, ${category})`;
  await db
    .insert(pushDevices)
    .values({ id: deviceId, mutedCategories: enabled ? [] : [category] })
    .onConflictDoUpdate({
      target: pushDevices.id,
      set: {
        mutedCategories: sql`${otherCategories} || excluded.muted_categories`,
        lastSeenAt: sql`now()`,
      },
    });
}

/** Returns the muted categories of the device. */
export async function markDeviceSeen(db: Queryable, deviceId: string): Promise<NewsCategory[]> {
  const [device] = await db
    .update(pushDevices)
    .set({ lastSeenAt: sql`now()` })
    .where(eq(pushDevices.id, deviceId))
    .returning();
  return device?.mutedCategories ?? [];
}

export async function getMutedCategoriesByDevice(
  db: Queryable,
  deviceIds: string[],
): Promise<Map<string, NewsCategory[]>> {
  const { id, mutedCategories } = pushDevices;
  const devices = await db
    .select({ id, mutedCategories })
    .from(pushDevices)
    .where(sql`${id} = any(${sql.param(deviceIds)})`);
  return new Map(devices.map((device) => [device.id, device.mutedCategories]));
}

export async function deleteDevice(db: Queryable, deviceId: string): Promise<void> {
  await db.delete(pushDevices).where(eq(pushDevices.id, deviceId));
}

export async function deleteExpiredDevices(db: Queryable): Promise<void> {
  const cutoff = sql`now() - make_interval(days => ${DEVICE_RETENTION_DAYS})`;
  await db.delete(pushDevices).where(lt(pushDevices.lastSeenAt, cutoff));
}
