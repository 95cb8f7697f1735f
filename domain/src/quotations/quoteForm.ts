import { z } from 'zod';
import { addDays } from '../common/calendar';
import { containerTypeSchema, type ContainerType } from '../common/containerType';
import { localDateSchema, type LocalDate } from '../common/primitives';
import { locationSchema, type Location } from '../locations/location';
import type { QuoteRequest } from './quoteDraft';
import { temperatureTextSchema } from './temperature';

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;
const MAX_COMMODITY_LENGTH = 100;
const MAX_DAYS_UNTIL_READY = 90;
const QUANTITY_MESSAGE = `Quantity must be between ${MIN_QUANTITY} and ${MAX_QUANTITY}.`;

/** The form's state. Numbers are the text that the user typed. */
export interface QuoteFormValues {
  origin: Location | null;
  destination: Location | null;
  containerType: ContainerType;
  quantity: string;
  temperatureC: string;
  readyDate: LocalDate;
  commodity: string;
}

const reeferTypeSchema = containerTypeSchema.extract(['20RF', '40RH']);

export function isReefer(containerType: ContainerType): boolean {
  return reeferTypeSchema.safeParse(containerType).success;
}

export function getLatestReadyDate(today: LocalDate): LocalDate {
  return addDays(today, MAX_DAYS_UNTIL_READY);
}

const routeSchema = z
  .object({
    origin: z.object(locationSchema.shape, { message: 'Origin required.' }),
    destination: z.object(locationSchema.shape, { message: 'Destination required.' }),
  })
  .refine(({ origin, destination }) => origin.code !== destination.code, {
    path: ['destination'],
    message: 'Origin and destination must differ.',
  });

const equipmentSchema = z.discriminatedUnion('containerType', [
  z.object({ containerType: reeferTypeSchema, temperatureC: temperatureTextSchema }),
  z.object({ containerType: containerTypeSchema.exclude(reeferTypeSchema.options) }),
]);

const quantityTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, QUANTITY_MESSAGE)
  .pipe(z.coerce.number().min(MIN_QUANTITY, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE));

const commoditySchema = z
  .string()
  .trim()
  .min(1, 'Commodity required.')
  .max(MAX_COMMODITY_LENGTH, `Use at most ${MAX_COMMODITY_LENGTH} characters.`);

/** `today` is the date on the user's device. */
export function createQuoteFormSchema(
  today: LocalDate,
): z.ZodType<QuoteRequest, z.ZodTypeDef, QuoteFormValues> {
  const cargoSchema = z.object({
    quantity: quantityTextSchema,
    commodity: commoditySchema,
    readyDate: localDateSchema
      .refine((date) => date >= today, 'Choose today or a later date.')
      .refine(
        (date) => date <= getLatestReadyDate(today),
        `Choose a date within ${MAX_DAYS_UNTIL_READY} days.`,
      ),
  });
  // The parts of an intersection are validated independently, so one submit reports every error.
  return z.custom<QuoteFormValues>().pipe(routeSchema.and(equipmentSchema).and(cargoSchema));
}

export function createEmptyFormValues(today: LocalDate): QuoteFormValues {
  return {
    origin: null,
    destination: null,
    containerType: '20DV',
    quantity: String(MIN_QUANTITY),
    temperatureC: '',
    readyDate: today,
    commodity: '',
  };
}

export function toFormValues(request: QuoteRequest): QuoteFormValues {
  return {
    origin: request.origin,
    destination: request.destination,
    containerType: request.containerType,
    quantity: String(request.quantity),
    temperatureC: String(request.temperatureC ?? ''),
    readyDate: request.readyDate,
    commodity: request.commodity,
  };
}
