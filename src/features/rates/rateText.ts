import type { ExchangeRate } from '@fairlead/domain/rates/rateEndpoints';
import type { DateFormatter } from '../../utils/dateFormat';

const MAX_RATE_DECIMALS = 12;

export function formatRate({ from, to, rate }: ExchangeRate): string {
  const rateText = rate.toLocaleString('en-GB', { maximumFractionDigits: MAX_RATE_DECIMALS });
  return `1 ${from} = ${rateText} ${to}`;
}

export function formatRateHeading(rate: ExchangeRate, { formatDate }: DateFormatter): string {
  if (rate.source === 'CARRIER') return 'Invoice rate';
  return `Indicative ECB rate of ${formatDate(rate.validFrom)}, not the invoice rate`;
}

export function formatRateValidity(rate: ExchangeRate, { formatDate }: DateFormatter): string {
  if (rate.source === 'ECB') return 'No invoice rate is published for this port, pair and date.';
  const movements = rate.direction === 'EXPORT' ? 'departures' : 'arrivals';
  return `Valid for ${movements} from ${formatDate(rate.validFrom)} to ${formatDate(rate.validTo)}`;
}
