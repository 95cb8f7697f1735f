import type { LocalDate } from '@fairlead/domain/common/primitives';
import { isTooEarlyAtEveryPort, RATE_TOO_EARLY_MESSAGE } from '@fairlead/domain/rates/publication';
import type { CurrencyPair, ExchangeRate } from '@fairlead/domain/rates/rateEndpoints';
import { useState } from 'react';
import type { Option } from '../../components/option';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { getDeviceToday } from '../../utils/dateFormat';
import { useNow } from '../../utils/useNow';
import { createCurrenciesQuery, createRateQuery } from './ratesApi';
import { selectRateSelection, updateRateSelection, type RateSelection } from './ratesSlice';

const DEFAULT_PAIR: CurrencyPair = { from: 'USD', to: 'EUR' };

export interface RateLookup extends RateSelection {
  pair: CurrencyPair;
  vesselDate: LocalDate;
  currencyOptions: Option<string>[];
  isTooEarly: boolean;
  rateQuery: QueryResult<ExchangeRate>;
  setVesselDate: (date: LocalDate) => void;
  updateSelection: (changes: Partial<RateSelection>) => void;
  refresh: () => Promise<unknown>;
}

export function useExchangeRate(): RateLookup {
  const dispatch = useAppDispatch();
  const { port, direction, pair: chosenPair } = useAppSelector(selectRateSelection);
  const [vesselDate, setVesselDate] = useState(getDeviceToday);
  const isTooEarlyEverywhere = isTooEarlyAtEveryPort(vesselDate, useNow());

  const currenciesQuery = useQuery(createCurrenciesQuery(port?.code));
  const { currencies = [], usualPair = DEFAULT_PAIR } = currenciesQuery.data ?? {};
  const pair = chosenPair ?? usualPair;
  const isPairLoading = !chosenPair && !currenciesQuery.data && !currenciesQuery.error;
  const rateQuery = useQuery(
    port && !isTooEarlyEverywhere && !isPairLoading
      ? createRateQuery({ port: port.code, dir: direction, date: vesselDate, ...pair })
      : undefined,
  );
  const { error } = rateQuery;
  const isTooEarlyAtPort = error?.kind === 'rejected' && error.detail === RATE_TOO_EARLY_MESSAGE;

  const currencyCodes = new Set([pair.from, pair.to, ...currencies.map(({ code }) => code)]);
  return {
    port,
    direction,
    pair,
    vesselDate,
    currencyOptions: [...currencyCodes].map((code) => ({
      value: code,
      label: code,
      description: currencies.find((currency) => currency.code === code)?.name,
    })),
    isTooEarly: isTooEarlyEverywhere || isTooEarlyAtPort,
    rateQuery,
    setVesselDate,
    updateSelection: (changes) => dispatch(updateRateSelection(changes)),
    refresh: () => Promise.all([currenciesQuery.refresh(), rateQuery.refresh()]),
  };
}
