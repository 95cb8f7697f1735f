import { TextDecoder } from 'node:util';
import { InvalidPayloadError } from './importer';

export function decodePayload(bytes: Uint8Array, encoding: string, errorMessage: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidPayloadError(errorMessage);
  }
}

export function parseJsonPayload(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidPayloadError(`The payload is not valid JSON: ${(error as Error).message}`);
  }
}
