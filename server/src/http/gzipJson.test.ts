import { gunzipSync, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { compressJson, joinCompressedJson } from './gzipJson';

const GZIP_HEADER_LENGTH = 10;

test('zlib decodes a compressed value', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
    expect(gunzipSync(compressJson(value)).toString()).toBe(JSON.stringify(value));
  });
  fc.assert(property, { seed: 1952 });
});

test('zlib decodes joined values as their array', () => {
  const property = fc.property(fc.array(fc.jsonValue({ stringUnit: 'binary' })), (values) => {
    const body = joinCompressedJson(values.map(compressJson));

    expect(gunzipSync(body).toString()).toBe(JSON.stringify(values));
  });
  fc.assert(property, { seed: 1952 });
});

test('joined values are one gzip member', () => {
  const body = joinCompressedJson([1, 2].map(compressJson));

  expect(inflateRawSync(body.subarray(GZIP_HEADER_LENGTH)).toString()).toBe('[1,2]');
});
