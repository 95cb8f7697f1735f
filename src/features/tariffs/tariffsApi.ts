import type { Tariff, TariffKind } from '@fairlead/domain/tariffs/tariff';
import {
  tariffCountriesEndpoint,
  tariffsEndpoint,
  type TariffCountry,
} from '@fairlead/domain/tariffs/tariffEndpoints';
import { createStoredQuery, type Query } from '../../store/queries';

export function createCountriesQuery(kind: TariffKind): Query<TariffCountry[]> {
  return createStoredQuery(`tariffCountries/${kind}`, tariffCountriesEndpoint, { kind });
}

/** Requests every trade, so that the trade picker works offline. */
export function createTariffsQuery(kind: TariffKind, country: string): Query<Tariff[]> {
  return createStoredQuery(`tariffs/${kind}/${country}`, tariffsEndpoint, { kind, country });
}
