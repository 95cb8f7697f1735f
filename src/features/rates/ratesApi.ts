import {
  portCurrenciesEndpoint,
  rateEndpoint,
  type ExchangeRate,
  type PortCurrencies,
  type RateRequest,
} from '@fairlead/domain/rates/rateEndpoints';
import { createStoredQuery, type Query } from '../../store/queries';

export function createRateQuery(request: RateRequest): Query<ExchangeRate> {
  const { port, dir, date, from, to } = request;
  return createStoredQuery(`rates/${port}/${dir}/${date}/${from}/${to}`, rateEndpoint, request);
}

export function createCurrenciesQuery(port: string | undefined): Query<PortCurrencies> {
  return createStoredQuery(`rateCurrencies/${port ?? ''}`, portCurrenciesEndpoint, { port });
}
