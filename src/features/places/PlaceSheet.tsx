import { matchesSearchQuery } from '@fairlead/domain/common/searchText';
import type { Location, LocationKind } from '@fairlead/domain/locations/location';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { QueryFallback } from '../../components/QueryStates';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../store/hooks';
import { PlaceSection } from './PlaceSection';
import { selectRecentPlaces } from './placesSlice';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceSheetProps {
  title: string;
  kind?: LocationKind;
  onSelect: (place: Location) => void;
  onClose: () => void;
}

export function PlaceSheet({ title, kind, onSelect, onClose }: PlaceSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = usePlaceSearch(searchText.trim(), kind);
  const recentPlaces = useAppSelector(selectRecentPlaces)
    .filter((place) => kind === undefined || place.kind === kind)
    .filter(({ name, countryName, code }) =>
      matchesSearchQuery(searchText, [name, countryName, code]),
    );
  const recentCodes = new Set(recentPlaces.map(({ code }) => code));
  const matches = search.data?.filter(({ code }) => !recentCodes.has(code)) ?? [];
  const searchLabel = kind === 'PORT' ? 'Search port or code' : 'Search port, city or code';

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      toolbar={
        <FilterField autoFocus label={searchLabel} value={searchText} onChange={setSearchText} />
      }
    >
      <PlaceSection title="Recent" places={recentPlaces} onSelect={onSelect} />
      <PlaceSection
        title="On our network"
        places={matches.filter(({ isServed }) => isServed)}
        onSelect={onSelect}
      />
      <PlaceSection
        title="Other places"
        places={matches.filter(({ isServed }) => !isServed)}
        onSelect={onSelect}
      />
      {!search.data && <QueryFallback query={search} />}
      {search.data?.length === 0 && recentPlaces.length === 0 && searchText !== '' && (
        <EmptyState
          icon="search-outline"
          message="No place found. Check the spelling or try its UN/LOCODE."
        />
      )}
    </Sheet>
  );
}
