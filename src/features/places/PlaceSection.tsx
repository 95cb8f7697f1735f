import type { Location, LocationKind } from '@fairlead/domain/locations/location';
import type { ReactElement } from 'react';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../theme/useFontScale';
import { PLACE_ICONS } from './placeIcons';

const KIND_LABELS: Record<LocationKind, string> = { PORT: 'Port', INLAND: 'Inland' };

/** Countries where a place is known by its state, such as Portland, OR and Portland, ME. */
const COUNTRIES_WITH_STATE_CODES = ['US', 'CA', 'AU', 'BR'];

type ListedPlace = Location & { subdivision?: string | null };

interface PlaceSectionProps {
  title: string;
  places: ListedPlace[];
  onSelect: (place: Location) => void;
}

function formatTitle({ name, country, subdivision }: ListedPlace): string {
  const hasStateCode = subdivision && COUNTRIES_WITH_STATE_CODES.includes(country);
  return hasStateCode ? `${name}, ${subdivision}` : name;
}

function PlaceRow({ place, onPress }: { place: ListedPlace; onPress: () => void }): ReactElement {
  const isLargeText = useIsLargeText();
  const description = `${place.countryName} · ${KIND_LABELS[place.kind]}`;
  return (
    <ListRow
      icon={PLACE_ICONS[place.kind]}
      title={formatTitle(place)}
      subtitle={isLargeText ? `${description} · ${place.code}` : description}
      trailing={
        !isLargeText && (
          <Text variant="detail" color="muted">
            {place.code}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

export function PlaceSection({ title, places, onSelect }: PlaceSectionProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle title={title} />
      {places.map((place) => (
        <PlaceRow key={place.code} place={place} onPress={() => onSelect(place)} />
      ))}
    </Column>
  );
}
