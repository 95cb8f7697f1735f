import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env. Only the real one changes the zone that Date uses.
const { env: environment } = runInThisContext('process');
const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Runs the tests of the enclosing `describe` block with the device in `timeZone`. */
export function setUpDeviceTimeZone(timeZone: string) {
  beforeAll(() => void (environment.TZ = timeZone));
  afterAll(() => void (environment.TZ = originalTimeZone));
}
