import { File } from 'expo-file-system';
import { createImageCache } from './imageCache';
import { createImageStorage } from './imageStorage';

const IMAGE_URL = '/api/routes/images/abc.png';
const OTHER_IMAGE_URL = '/api/routes/images/def.png';
const cache = createImageCache('https://app.example.com/api', createImageStorage());

function createResponse(contentType = 'image/png') {
  return {
    ok: true,
    headers: new Map([['Content-Type', contentType]]),
    arrayBuffer: async () => new ArrayBuffer(8),
  };
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => createResponse());
});
afterEach(() => cache.clear());

test('downloads an image once', async () => {
  await cache.loadUri(IMAGE_URL);

  expect(await cache.loadUri(IMAGE_URL)).toMatch(/^file:.*abc\.png$/);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('does not store a captive portal page', async () => {
  fetch.mockResolvedValue(createResponse('text/html'));

  expect(await cache.loadUri(IMAGE_URL)).toBeUndefined();
});

test('gives the server URL when storage is full', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  expect(await cache.loadUri(IMAGE_URL)).toBe(`https://app.example.com${IMAGE_URL}`);
});

test('removes the images that are no longer in use', async () => {
  await cache.loadUri(IMAGE_URL);
  await cache.loadUri(OTHER_IMAGE_URL);

  await cache.removeAllExcept([OTHER_IMAGE_URL]);

  expect(await cache.findStoredUri(IMAGE_URL)).toBeUndefined();
  expect(await cache.findStoredUri(OTHER_IMAGE_URL)).toBeDefined();
});

test('a download that ends after clear is not stored', async () => {
  fetch.mockImplementation(async () => {
    await cache.clear();
    return createResponse();
  });

  await cache.loadUri(IMAGE_URL);

  expect(await cache.findStoredUri(IMAGE_URL)).toBeUndefined();
});
