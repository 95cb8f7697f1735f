import { matchesSearchQuery } from '@fairlead/domain/common/searchText';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilterField } from './FilterField';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_FILTER = 12;

interface OptionSheetProps<Value> {
  title: string;
  isOpen: boolean;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes itself. */
export function OptionSheet<Value extends string | number>({
  title,
  isOpen,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description }) =>
    matchesSearchQuery(query, [label, description]),
  );
  const hasFilter = options.length > MAX_OPTIONS_WITHOUT_FILTER;

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      toolbar={
        hasFilter ? <FilterField label="Search" value={query} onChange={setQuery} /> : undefined
      }
    >
      {matchingOptions.length === 0 && (
        <Text color="muted">Nothing matches. Try another word.</Text>
      )}
      <View role="radiogroup" aria-label={title}>
        {matchingOptions.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="checkmark" color="accent" />}
            onPress={() => {
              closeSheet();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
