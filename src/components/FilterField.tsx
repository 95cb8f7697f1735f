import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_FILTER_LENGTH = 80;

interface FilterFieldProps {
  /** The accessible name, also shown as the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function FilterField({ label, value, onChange, autoFocus }: FilterFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_FILTER_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
