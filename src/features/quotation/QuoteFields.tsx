import { CONTAINER_TYPE_LABELS } from '@fairlead/domain/common/containerType';
import { getLatestReadyDate, isReefer } from '@fairlead/domain/quotations/quoteForm';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { createOptions } from '../../components/option';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import { getDeviceToday } from '../../utils/dateFormat';
import { PlacePairFields } from '../places/PlacePairFields';
import { QuantityField } from './QuantityField';
import { TemperatureField } from './TemperatureField';
import type { QuoteForm } from './useQuoteEditor';

const CONTAINER_TYPE_OPTIONS = createOptions(CONTAINER_TYPE_LABELS);
const MIN_NUMBER_FIELD_WIDTH = 120;
const MIN_TEXT_FIELD_WIDTH = 150;

interface FieldPairProps {
  /** At normal text size. The fields stack when they would be narrower. */
  minFieldWidth: number;
  children: [ReactNode, ReactNode];
}

function FieldPair({ minFieldWidth, children: [first, second] }: FieldPairProps): ReactElement {
  const fieldStyle = [styles.field, { flexBasis: minFieldWidth * useFontScale() }];
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

export function QuoteFields({ form: { control, trigger } }: { form: QuoteForm }): ReactElement {
  const origin = useController({ control, name: 'origin' });
  const destination = useController({ control, name: 'destination' });
  const containerType = useController({ control, name: 'containerType' });
  const readyDate = useController({ control, name: 'readyDate' });
  const commodity = useController({ control, name: 'commodity' });
  const today = getDeviceToday();

  return (
    <>
      <PlacePairFields
        origin={origin.field.value ?? undefined}
        destination={destination.field.value ?? undefined}
        originError={origin.fieldState.error?.message}
        destinationError={destination.fieldState.error?.message}
        onChange={(places) => {
          origin.field.onChange(places.origin ?? null);
          destination.field.onChange(places.destination ?? null);
          if (places.origin && places.destination) void trigger(['origin', 'destination']);
        }}
      />
      <ChipGroup
        label="Container type"
        options={CONTAINER_TYPE_OPTIONS}
        value={containerType.field.value}
        onChange={containerType.field.onChange}
      />
      <FieldPair minFieldWidth={MIN_NUMBER_FIELD_WIDTH}>
        <QuantityField control={control} />
        {isReefer(containerType.field.value) && <TemperatureField control={control} />}
      </FieldPair>
      <FieldPair minFieldWidth={MIN_TEXT_FIELD_WIDTH}>
        <DateField
          label="Cargo ready"
          minDate={today}
          maxDate={getLatestReadyDate(today)}
          value={readyDate.field.value}
          error={readyDate.fieldState.error?.message}
          onChange={(date) => {
            readyDate.field.onChange(date);
            void trigger('readyDate');
          }}
        />
        <TextField
          label="Commodity"
          placeholder="e.g. Furniture"
          enterKeyHint="done"
          value={commodity.field.value}
          onChangeText={commodity.field.onChange}
          error={commodity.fieldState.error?.message}
        />
      </FieldPair>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
