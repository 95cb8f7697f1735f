import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import { useState } from 'react';
import type { Option } from '../../components/option';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/numberFormat';
import { matchesRoute } from './routeSearch';
import { ALL_TRADE_AREAS, selectTradeArea, setTradeArea } from './routesSlice';

interface RouteFilter {
  matchingRoutes: Route[];
  searchText: string;
  setSearchText: (searchText: string) => void;
  tradeArea: string;
  tradeAreaOptions: Option<string>[];
  setTradeArea: (tradeArea: string) => void;
  clearFilters: () => void;
}

export function useRouteFilter(routes: Route[]): RouteFilter {
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const storedTradeArea = useAppSelector(selectTradeArea);
  const tradeAreas = [...new Set(routes.map((route) => route.tradeArea))].sort();
  // The carrier may have renamed the stored trade area since.
  const tradeArea = tradeAreas.includes(storedTradeArea) ? storedTradeArea : ALL_TRADE_AREAS;

  const searchResults = routes.filter((route) => matchesRoute(route, searchText));
  const filterByTradeArea = (value: string): Route[] =>
    searchResults.filter((route) => value === ALL_TRADE_AREAS || route.tradeArea === value);

  return {
    matchingRoutes: filterByTradeArea(tradeArea),
    searchText,
    setSearchText,
    tradeArea,
    tradeAreaOptions: [ALL_TRADE_AREAS, ...tradeAreas].map((value) => ({
      value,
      label: value === ALL_TRADE_AREAS ? 'All trade areas' : value,
      description: formatCount(filterByTradeArea(value).length, 'service'),
    })),
    setTradeArea: (value) => dispatch(setTradeArea(value)),
    clearFilters: () => {
      setSearchText('');
      dispatch(setTradeArea(ALL_TRADE_AREAS));
    },
  };
}
