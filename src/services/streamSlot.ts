/** A phone runs one instance of the app, so its connection slot is always available. */
export function runInStreamSlot(readStream: () => Promise<void>): Promise<void> {
  return readStream();
}
