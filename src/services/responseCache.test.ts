import { File } from 'expo-file-system';
import { createResponseCache } from './responseCache';

const cache = createResponseCache();

afterEach(() => cache.clear());

test('reads the latest text written under a key with path characters', async () => {
  await cache.write('tariffs/../NL Asia–Europe', 'first');
  await cache.write('tariffs/../NL Asia–Europe', 'second');

  expect(await cache.read('tariffs/../NL Asia–Europe')).toBe('second');
});

test('a failed write leaves the previous copy whole', async () => {
  await cache.write('news', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(cache.write('news', 'second')).rejects.toThrow('ENOSPC');
  expect(await cache.read('news')).toBe('first');
});

test('clear removes every copy', async () => {
  await cache.write('news', 'text');

  await cache.clear();

  expect(await cache.read('news')).toBeUndefined();
});
