import { isValidReference, type ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { ReferenceType } from '@fairlead/domain/shipments/shipment';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { createOptions } from '../../components/option';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { REFERENCE_TYPE_LABELS } from '../shipments/shipmentText';
import { PastedReferences } from './PastedReferences';
import { getReferenceError } from './referenceErrors';
import { ReferenceField } from './ReferenceField';
import { parseTraceInput } from './traceInput';

const TYPE_OPTIONS = createOptions(REFERENCE_TYPE_LABELS);

interface TraceFormProps {
  onTrace: (lookup: ShipmentReference) => void;
  onWatched: () => void;
}

export function TraceForm({ onTrace, onWatched }: TraceFormProps): ReactElement {
  const [text, setText] = useState('');
  /** Overrides the detected type until the next search. */
  const [chosenType, setChosenType] = useState<ReferenceType>();
  const [error, setError] = useState<string>();
  const input = useMemo(() => parseTraceInput(text), [text]);
  const lookup =
    input.kind === 'single'
      ? { reference: input.lookup.reference, refType: chosenType ?? input.lookup.refType }
      : undefined;

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
    if (newText === '') setChosenType(undefined);
  }

  function chooseType(refType: ReferenceType): void {
    setChosenType(refType);
    setError(undefined);
  }

  function submitLookup(submittedLookup: ShipmentReference): void {
    const referenceError = getReferenceError(submittedLookup);
    setError(referenceError);
    if (referenceError) return;
    setChosenType(undefined);
    Keyboard.dismiss();
    onTrace(submittedLookup);
  }

  function handleWatched(): void {
    changeText('');
    Keyboard.dismiss();
    onWatched();
  }

  return (
    <Card style={styles.form}>
      <ReferenceField
        value={text}
        error={input.kind === 'refused' ? input.message : error}
        isExpanded={input.kind !== 'single'}
        onChange={changeText}
        onSubmit={() => lookup && submitLookup(lookup)}
      />
      {input.kind === 'list' && (
        <PastedReferences
          references={input.references}
          onTrace={onTrace}
          onWatched={handleWatched}
        />
      )}
      {lookup && (
        <>
          <ChipGroup
            fill
            label="Reference type"
            isLabelHidden
            options={TYPE_OPTIONS}
            value={text === '' ? chosenType : lookup.refType}
            onChange={chooseType}
          />
          <Button icon="search" label="Search" onPress={() => submitLookup(lookup)} />
          {error !== undefined && isValidReference(lookup.reference, 'BL') && (
            <Button
              variant="tinted"
              label="Search as B/L"
              onPress={() => submitLookup({ ...lookup, refType: 'BL' })}
            />
          )}
          <Text variant="caption" color="muted" style={styles.hint}>
            Paste an e-mail or a spreadsheet column to watch many shipments at once.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  hint: { textAlign: 'center' },
});
