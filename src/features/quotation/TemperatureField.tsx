import { toggleTemperatureSign } from '@fairlead/domain/quotations/temperature';
import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { QuoteForm } from './useQuoteEditor';

/** The decimal keypad has no minus key, so the field has its own sign button. */
export function TemperatureField({ control }: Pick<QuoteForm, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'temperatureC' });
  const inputRef = useRef<TextInput>(null);

  function handleSignPress(): void {
    field.onChange(toggleTemperatureSign(field.value));
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label="Temperature"
      inputMode="decimal"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      leading={
        <Touchable aria-label="Plus or minus" onPress={handleSignPress} style={styles.signButton}>
          <Text variant="title" weight="medium" color="accent">
            ±
          </Text>
        </Touchable>
      }
      trailing={
        <Text variant="detail" color="muted" style={styles.unit}>
          °C
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  signButton: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
