import { z } from 'zod';
import { currencyCodeSchema, localDateSchema, type LocalDate } from '../common/primitives';

export const tariffKindSchema = z.enum(['SURCHARGE', 'LOCAL_CHARGE', 'DND']);
export type TariffKind = z.infer<typeof tariffKindSchema>;

export const directionSchema = z.enum(['EXPORT', 'IMPORT']);
export type Direction = z.infer<typeof directionSchema>;

export const DIRECTION_LABELS: Record<Direction, string> = { EXPORT: 'Export', IMPORT: 'Import' };

const clockKindSchema = z.enum(['DEMURRAGE', 'DETENTION', 'COMBINED']);
export type ClockKind = z.infer<typeof clockKindSchema>;

export const CLOCK_LABELS: Record<ClockKind, string> = {
  DEMURRAGE: 'Demurrage',
  DETENTION: 'Detention',
  COMBINED: 'Demurrage and detention',
};

const tierSchema = z.object({
  fromDay: z.number().int(),
  toDay: z.number().int().optional().describe('Absent on the last tier'),
  amount: z.number().describe('Per container and day'),
});
export type Tier = z.infer<typeof tierSchema>;

const clockRulesSchema = z.object({
  kind: clockKindSchema,
  freeDays: z.number().int(),
  dayCounting: z.enum(['CALENDAR', 'WORKING']),
  tiers: z.array(tierSchema).describe('Contiguous, from the day after the free days'),
});
export type ClockRules = z.infer<typeof clockRulesSchema>;

export const DAY_UNIT_LABELS: Record<ClockRules['dayCounting'], string> = {
  CALENDAR: 'calendar day',
  WORKING: 'working day',
};

/** A charge applies to every trade, direction, port or container type that it does not name. */
export const tariffSchema = z.object({
  id: z.string(),
  kind: tariffKindSchema,
  country: z.string(),
  trade: z.string().optional(),
  name: z.string(),
  code: z.string().optional(),
  direction: directionSchema.optional(),
  port: z.string().optional(),
  portName: z.string().optional(),
  containerType: z.string().optional(),
  amount: z.number().describe('For detention and demurrage, the rate of the first tier'),
  currency: currencyCodeSchema,
  unit: z.string().describe('CONTAINER, TEU, BL, DAY or PERCENT'),
  validFrom: localDateSchema,
  validTo: localDateSchema.optional().describe('The last valid day'),
  clock: clockRulesSchema.optional().catch(undefined).describe('Detention and demurrage only'),
});
export type Tariff = z.infer<typeof tariffSchema>;

export function getValidityStatus(
  { validFrom, validTo }: Tariff,
  date: LocalDate,
): 'ANNOUNCED' | 'CURRENT' | 'EXPIRED' {
  if (date < validFrom) return 'ANNOUNCED';
  return validTo !== undefined && validTo < date ? 'EXPIRED' : 'CURRENT';
}

/** "Day 8", "Days 8–14" or "From day 15". */
export function formatDayRange({ fromDay, toDay }: Omit<Tier, 'amount'>): string {
  if (toDay === undefined) return `From day ${fromDay}`;
  return fromDay === toDay ? `Day ${fromDay}` : `Days ${fromDay}–${toDay}`;
}
