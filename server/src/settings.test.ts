import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://user:secret@localhost/fairlead';

test('DATABASE_URL is the only required setting', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({ PORT: 4000, TRUSTED_PROXY_COUNT: 0 });
});

test('an empty FEED_SECRET counts as unset', () => {
  expect(parseSettings({ DATABASE_URL, FEED_SECRET: '' }).FEED_SECRET).toBeUndefined();
});

test.each([
  [{}, 'DATABASE_URL: must be a PostgreSQL URL'],
  [{ DATABASE_URL: 'mysql://localhost/fairlead' }, 'DATABASE_URL: must be a PostgreSQL URL'],
  [{ DATABASE_URL, PORT: 'eighty' }, 'PORT: '],
  [{ DATABASE_URL, FEED_SECRET: 'not base64!' }, 'FEED_SECRET: must be Base64'],
])('rejects %j and names the setting', (environment, expectedMessage) => {
  expect(() => parseSettings(environment)).toThrow(expectedMessage);
});
