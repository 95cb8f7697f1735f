import type { Coordinates } from '@fairlead/domain/common/coordinates';
import type { LocationKind } from '@fairlead/domain/locations/location';
import { z } from 'zod';

const MAX_NAME_LENGTH = 120;

export const locationNameSchema = z
  .string()
  .min(1, 'Expected a name')
  .max(MAX_NAME_LENGTH, `Expected at most ${MAX_NAME_LENGTH} characters`);

export interface ImportedLocation {
  code: string;
  name: string;
  country: string;
  kind: LocationKind;
  coordinates?: Coordinates;
  timeZone?: string;
  subdivision?: string;
  aliases?: string;
}

export interface LocationFile {
  source: 'staff' | 'unlocode';
  /** Each code occurs once. */
  locations: ImportedLocation[];
  skippedCount: number;
  warnings: string[];
}
