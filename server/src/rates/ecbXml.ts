import {
  currencyCodeSchema,
  localDateSchema,
  type LocalDate,
} from '@fairlead/domain/common/primitives';
import sax, { type Tag } from 'sax';
import { z } from 'zod';
import { InvalidPayloadError } from '../imports/importer';

export interface EcbDay {
  date: LocalDate;
  /** Units for one euro, by currency, with the published digits. */
  rates: Map<string, string>;
}

/** The ECB nests `Envelope`, then three levels of `Cube`: all days, one day, one currency. */
const DAY_DEPTH = 3;
const RATE_DEPTH = 4;

const daySchema = z.object({ time: localDateSchema });
const rateSchema = z.object({
  currency: currencyCodeSchema,
  rate: z
    .string()
    .trim()
    .refine(
      (text) => /^\d{1,9}(\.\d{1,12})?$/.test(text) && Number(text) > 0,
      'Expected a positive decimal such as 1.1790',
    ),
});

interface XmlElement extends Pick<Tag, 'name' | 'attributes'> {
  /** 1 for the root element. */
  depth: number;
  lineNumber: number;
}

/** Builds no document tree, which would take about 50 times the memory of `text`. */
function visitElements(text: string, onElement: (element: XmlElement) => void): void {
  const parser = sax.parser(true);
  let depth = 0;
  parser.onopentag = (tag) => {
    const { name, attributes } = tag as Tag;
    depth++;
    onElement({ name, attributes, depth, lineNumber: parser.line + 1 });
  };
  parser.onclosetag = () => depth--;
  parser.onerror = ({ message }) => {
    const [cause] = message.split('\n');
    throw new InvalidPayloadError(`The file is not valid XML at line ${parser.line + 1}: ${cause}`);
  };
  parser.write(text).close();
}

function rejectFile(cause: string): never {
  throw new InvalidPayloadError(`Expected ECB euro reference rates. ${cause}`);
}

function parseAttributes<Attributes>(
  schema: z.ZodType<Attributes>,
  element: XmlElement,
): Attributes {
  const result = schema.safeParse(element.attributes);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  return rejectFile(`Line ${element.lineNumber}, ${issue?.path.join('.')}: ${issue?.message}`);
}

function addRate({ date, rates }: EcbDay, element: XmlElement): void {
  const { currency, rate } = parseAttributes(rateSchema, element);
  const previousRate = rates.get(currency);
  if (previousRate && Number(previousRate) !== Number(rate)) {
    throw new InvalidPayloadError(
      `${currency} on ${date} has two rates: ${previousRate} and ${rate}.`,
    );
  }
  rates.set(currency, rate);
}

/** Reads the ECB's daily, 90-day or full-history file. Repeated days are merged. */
export function parseEcbDays(text: string): EcbDay[] {
  const daysByDate = new Map<LocalDate, EcbDay>();
  let currentDay: EcbDay | undefined;

  function getOrCreateDay(element: XmlElement): EcbDay {
    const { time: date } = parseAttributes(daySchema, element);
    const day = daysByDate.get(date) ?? { date, rates: new Map<string, string>() };
    daysByDate.set(date, day);
    return day;
  }

  visitElements(text, (element) => {
    const { name, depth, lineNumber } = element;
    if (depth > RATE_DEPTH) rejectFile(`Line ${lineNumber} is nested too deeply.`);
    if (depth === DAY_DEPTH) currentDay = name === 'Cube' ? getOrCreateDay(element) : undefined;
    if (depth === RATE_DEPTH && currentDay) addRate(currentDay, element);
  });
  if (daysByDate.size === 0) rejectFile('The file is empty or has none.');
  return [...daysByDate.values()];
}
