import { constants, crc32, gunzipSync, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

// RFC 1952: a header, deflate blocks, then the CRC-32 and the length of the content.
const HEADER_LENGTH = 10;
const CHECKSUM_OFFSET = -8;
const CONTENT_LENGTH_OFFSET = -4;
const EMPTY_FINAL_BLOCK = Buffer.from([0x03, 0x00]);
const TRAILER_LENGTH = EMPTY_FINAL_BLOCK.length + 8;

function createTrailer(checksum: number, contentLength: number): Buffer {
  const trailer = Buffer.concat([EMPTY_FINAL_BLOCK], TRAILER_LENGTH);
  trailer.subarray(CHECKSUM_OFFSET).writeUInt32LE(checksum);
  trailer.subarray(CONTENT_LENGTH_OFFSET).writeUInt32LE(contentLength);
  return trailer;
}

/** Z_SYNC_FLUSH ends the blocks on a byte boundary and marks none as final, so more can follow. */
function compressText(text: string): Buffer {
  const content = Buffer.from(text);
  return Buffer.concat([
    gzipSync(content, { finishFlush: constants.Z_SYNC_FLUSH }),
    createTrailer(crc32(content), content.length),
  ]);
}

/**
 * zlib's crc32_combine, which Node does not export: `first` is advanced over `secondLength` zero
 * bytes. The two complements cancel those that crc32 applies to its start value and its result.
 */
function combineChecksums(first: number, second: number, secondLength: number): number {
  const zeros = Buffer.allocUnsafe(secondLength).fill(0);
  return (~crc32(zeros, ~first >>> 0) ^ second) >>> 0;
}

/** Gives a single gzip member, since browsers and OkHttp do not decode several. */
function concatenateGzip(parts: [Buffer, ...Buffer[]]): Buffer {
  const chunks = [parts[0].subarray(0, HEADER_LENGTH)];
  let checksum = 0;
  let contentLength = 0;
  for (const part of parts) {
    const partChecksum = part.subarray(CHECKSUM_OFFSET).readUInt32LE();
    const partLength = part.subarray(CONTENT_LENGTH_OFFSET).readUInt32LE();
    checksum = combineChecksums(checksum, partChecksum, partLength);
    contentLength += partLength;
    chunks.push(part.subarray(HEADER_LENGTH, -TRAILER_LENGTH));
  }
  return Buffer.concat([...chunks, createTrailer(checksum, contentLength)]);
}

const ARRAY_START = compressText('[');
const ARRAY_SEPARATOR = compressText(',');
const ARRAY_END = compressText(']');

export function compressJson(value: unknown): Buffer {
  return compressText(JSON.stringify(value));
}

export function decompressJson(body: Buffer): unknown {
  return JSON.parse(gunzipSync(body).toString());
}

/** Builds the array of `items`, each a result of `compressJson`, without compressing them again. */
export function joinCompressedJson(items: Buffer[]): Buffer {
  const separatedItems = items.flatMap((item) => [ARRAY_SEPARATOR, item]).slice(1);
  return concatenateGzip([ARRAY_START, ...separatedItems, ARRAY_END]);
}

export function sendCompressedJson(request: Request, response: Response, body: Buffer): void {
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(gunzipSync(body));
}
