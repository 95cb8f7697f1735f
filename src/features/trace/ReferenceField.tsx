import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';

const EXPANDED_LINE_COUNT = 3;

interface ReferenceFieldProps {
  value: string;
  error?: string;
  isExpanded: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** Multiline, because a single-line input drops the line breaks of pasted text. */
export function ReferenceField({
  value,
  error,
  isExpanded,
  onChange,
  onSubmit,
}: ReferenceFieldProps): ReactElement {
  const referenceLineCount = useIsLargeText() ? 2 : 1;
  return (
    <TextField
      label="Reference"
      placeholder="Type or paste"
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      multiline
      numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : referenceLineCount}
      submitBehavior="blurAndSubmit"
      // React Native Web does not support submitBehavior.
      blurOnSubmit
      enterKeyHint="search"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={isExpanded ? styles.expandedInput : styles.input}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear reference"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: SPACING.md },
  // Padding scrolls with the text, which would then touch the border.
  expandedInput: { marginVertical: SPACING.md, paddingVertical: 0 },
});
