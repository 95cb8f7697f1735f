/** All tabs share six HTTP/1.1 connections per origin. Three stay available for requests. */
const SLOT_LOCK_NAMES = ['stream-slot-1', 'stream-slot-2', 'stream-slot-3'];

/** Resolves without calling `readStream` while other tabs hold every slot. */
export async function runInStreamSlot(readStream: () => Promise<void>): Promise<void> {
  // Web Locks exist in secure contexts only.
  if (!isSecureContext) return readStream();
  for (const lockName of SLOT_LOCK_NAMES) {
    const wasAvailable = await navigator.locks.request(
      lockName,
      { ifAvailable: true },
      async (lock) => {
        if (lock) await readStream();
        return lock !== null;
      },
    );
    if (wasAvailable) return;
  }
}
