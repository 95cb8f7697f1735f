import { groupCharges, type Charge } from '@fairlead/domain/tariffs/chargeGroups';
import { getLocalToday } from '@fairlead/domain/tariffs/offsetSchedule';
import type { TariffKind } from '@fairlead/domain/tariffs/tariff';
import type { TariffCountry } from '@fairlead/domain/tariffs/tariffEndpoints';
import { appliesToTrade, isSameTrade, listTrades } from '@fairlead/domain/tariffs/trades';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { useNow } from '../../utils/useNow';
import { createCountriesQuery, createTariffsQuery } from './tariffsApi';
import { selectTariffFilters, updateTariffFilters, type TariffFilters } from './tariffsSlice';

export interface TariffList extends Pick<TariffFilters, 'trade' | 'direction'> {
  /** The country's tariffs, or the list of countries while none is chosen. */
  query: QueryResult;
  countries?: TariffCountry[];
  country?: TariffCountry;
  trades: string[];
  hasDirections: boolean;
  charges: Charge[];
  updateFilters: (changes: TariffFilters) => void;
  refresh: () => Promise<unknown>;
}

/** `linkedCountry` comes from a shared link and replaces the remembered filters. */
export function useTariffList(kind: TariffKind, linkedCountry: string | undefined): TariffList {
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const filters = useAppSelector(selectTariffFilters);
  const countriesQuery = useQuery(createCountriesQuery(kind));
  const country = countriesQuery.data?.find(({ code }) => code === filters.country);
  const tariffsQuery = useQuery(country && createTariffsQuery(kind, country.code));

  useEffect(() => {
    if (!linkedCountry) return;
    dispatch(
      updateTariffFilters({ country: linkedCountry, trade: undefined, direction: undefined }),
    );
  }, [dispatch, linkedCountry]);

  const allCharges = country
    ? groupCharges(tariffsQuery.data ?? [], getLocalToday(country.offsetSchedule, nowMs))
    : [];
  const trades = listTrades(allCharges);
  const trade = trades.find((name) => isSameTrade(name, filters.trade ?? ''));
  const { direction } = filters;

  return {
    query: country ? tariffsQuery : countriesQuery,
    countries: countriesQuery.data,
    country,
    trades,
    trade,
    direction,
    hasDirections: allCharges.some((charge) => charge.direction),
    charges: allCharges
      .filter((charge) => !trade || appliesToTrade(charge, trade))
      .filter((charge) => !direction || !charge.direction || charge.direction === direction),
    updateFilters: (changes) => dispatch(updateTariffFilters(changes)),
    refresh: () => Promise.all([countriesQuery.refresh(), tariffsQuery.refresh()]),
  };
}
