import { MAX_QUANTITY, MIN_QUANTITY } from '@fairlead/domain/quotations/quoteForm';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { QuoteForm } from './useQuoteEditor';

export function QuantityField({ control }: Pick<QuoteForm, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'quantity' });
  const quantity = Number.parseInt(field.value, 10) || 0;

  function setQuantity(nextQuantity: number): void {
    field.onChange(String(Math.min(Math.max(nextQuantity, MIN_QUANTITY), MAX_QUANTITY)));
  }

  return (
    <TextField
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      style={styles.input}
      leading={
        <IconButton
          icon="remove"
          label="One container fewer"
          color="accent"
          disabled={quantity <= MIN_QUANTITY}
          onPress={() => setQuantity(quantity - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label="One container more"
          color="accent"
          disabled={quantity >= MAX_QUANTITY}
          onPress={() => setQuantity(quantity + 1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
