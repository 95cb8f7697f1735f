import Big from 'big.js';
import type { ExchangeRate } from './rateEndpoints';

/** Keeps a converted amount within the digits that a JavaScript number holds exactly. */
const MAX_AMOUNT = 100_000_000;

/** Each captures the integer part and the fraction. Groups of two digits are Indian usage. */
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{2,3})*[. '’]\d{3})(?:,(\d*))?$/;

type ParsedAmount = { amount: number; error?: never } | { amount?: never; error: string };

function getCurrencyDecimals(currency: string): number | undefined {
  const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
  return formatter.resolvedOptions().maximumFractionDigits;
}

function roundToMinorUnit(amount: Big, currency: string): Big {
  return amount.round(getCurrencyDecimals(currency), Big.roundHalfUp);
}

/** The distinct values of `text` with a decimal point and with a decimal comma. */
function listCandidateAmounts(text: string): number[] {
  if (!/\d/.test(text)) return [];
  const candidates = [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN].flatMap((pattern) => {
    const [match, integerPart = '', fraction = ''] = pattern.exec(text) ?? [];
    return match ? Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) : [];
  });
  return [...new Set(candidates)];
}

/** Accepts either decimal separator, digit grouping, a currency symbol and the `currency` code. */
export function parseAmount(typedText: string, currency: string): ParsedAmount {
  const text = typedText
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/[$€£¥₹]/, '')
    .trim();
  const candidates = listCandidateAmounts(text);
  if (candidates.length === 0) return { error: 'Enter an amount such as 1250.50.' };
  const amount = Math.max(...candidates);
  if (candidates.length > 1 && getCurrencyDecimals(currency) !== 0) {
    const separator = text.includes(',') ? 'comma' : 'point';
    const decimalText = Math.min(...candidates).toFixed(text.endsWith('0') ? 2 : 4);
    return {
      error: `The ${separator} in ${text} could mark thousands or decimals. Type ${amount} or ${decimalText}.`,
    };
  }
  return amount > MAX_AMOUNT ? { error: 'Enter an amount up to 100 million.' } : { amount };
}

/** Rounds `amount` to its currency first, so that the result matches the amount as displayed. */
export function convertAmount(
  amount: number,
  { from, to, rate }: Pick<ExchangeRate, 'from' | 'to' | 'rate'>,
): number {
  const sourceAmount = roundToMinorUnit(new Big(amount), from);
  return roundToMinorUnit(sourceAmount.times(rate), to).toNumber();
}
