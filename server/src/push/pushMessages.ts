import type { NewsCategory } from '@fairlead/domain/news/article';
import type { PushDevice, PushMessage } from '@fairlead/domain/push/pushMessage';
import type { Queryable } from '../db/database';
import {
  getLatestPublicationNumber,
  readPublicationPage,
  type PublicationPage,
} from '../news/publications';
import { markDeviceSeen } from './queries';

/** The cursor passes muted articles too, so turning their category on does not replay them. */
export function createPushMessage(
  { lastNumber, publications }: PublicationPage,
  cursor: number,
  mutedCategories: NewsCategory[],
): PushMessage {
  const articles = publications
    .filter(({ number }) => number > cursor)
    .map(({ headline }) => headline)
    .filter(({ category }) => !mutedCategories.includes(category));
  return { cursor: lastNumber, articles, mutedCategories };
}

/** A cursor beyond the latest number, as after a database restore, is moved back to it. */
export async function readCatchUpMessage(db: Queryable, device: PushDevice): Promise<PushMessage> {
  const latestNumber = await getLatestPublicationNumber(db);
  const { deviceId, cursor = latestNumber } = device;
  const page = await readPublicationPage(db, cursor, latestNumber);
  return createPushMessage(page, cursor, await markDeviceSeen(db, deviceId));
}
