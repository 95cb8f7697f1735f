import Big from 'big.js';

/** Keeps a converted amount within the digits that a JavaScript number holds exactly. */
const MAX_AMOUNT = 100_000_000;

/** Each captures the integer part and the fraction. Groups of two digits are Indian usage. */
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{2,3})*[. '’]\d{3})(?:,(\d*))?$/;

type ParsedAmount = { amount: number; error?: never } | { amount?: never; error: string };

function listReadings(text: string): number[] {
  if (!/\d/.test(text)) return [];
  const readings = [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN].flatMap((pattern) => {
    const [match, integerPart = '', fraction = ''] = pattern.exec(text) ?? [];
    return match ? Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) : [];
  });
  return [...new Set(readings)];
}

/** Accepts either decimal separator, digit grouping, a currency symbol and the `currency` code. */
export function parseAmount(typedText: string, currency: string): ParsedAmount {
  const text = typedText
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/[$€£¥₹]/, '')
    .trim();
  const readings = listReadings(text);
  if (readings.length === 0) return { error: 'Enter an amount such as 1250.50.' };
  const amount = Math.max(...readings);
  if (readings.length > 1) {
    const separator = text.includes(',') ? 'comma' : 'point';
    const decimalText = Math.min(...readings).toFixed(text.endsWith('0') ? 2 : 4);
    return {
      error: `The ${separator} in ${text} could mark thousands or decimals. Type ${amount} or ${decimalText}.`,
    };
  }
  return amount > MAX_AMOUNT ? { error: 'Enter an amount up to 100 million.' } : { amount };
}

/** Rounds half up to the minor unit of `targetCurrency`. */
export function convertAmount(amount: number, rate: number, targetCurrency: string): number {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: targetCurrency,
  }).resolvedOptions();
  return new Big(amount).times(rate).round(maximumFractionDigits, Big.roundHalfUp).toNumber();
}
