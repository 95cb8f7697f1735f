import { CLOCK_LABELS, type ClockKind } from '@fairlead/domain/tariffs/tariff';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  freeDaysSchema,
  MAX_CONTRACT_FREE_DAYS,
  selectContractFreeDays,
  setContractFreeDays,
} from './freeTimeSlice';

const INVALID_FREE_DAYS_MESSAGE = `Enter a whole number of days, from 0 to ${MAX_CONTRACT_FREE_DAYS}.`;

interface ContractCardProps {
  shipmentId: string;
  isCombined: boolean;
}

function FreeDaysField({
  shipmentId,
  kind,
}: {
  shipmentId: string;
  kind: ClockKind;
}): ReactElement {
  const dispatch = useAppDispatch();
  const savedFreeDays = useAppSelector((state) => selectContractFreeDays(state, shipmentId)[kind]);
  const [invalidText, setInvalidText] = useState<string>();

  function handleChange(text: string): void {
    const digits = text.trim();
    const freeDays = digits === '' ? undefined : Number(digits);
    const isValid = /^\d*$/.test(digits) && freeDaysSchema.optional().safeParse(freeDays).success;
    setInvalidText(isValid ? undefined : text);
    // Invalid text restores the tariff: typing 120 must not leave 12 days in force.
    dispatch(setContractFreeDays({ shipmentId, kind, freeDays: isValid ? freeDays : undefined }));
  }

  return (
    <TextField
      label={`${CLOCK_LABELS[kind]} free days`}
      placeholder="As in the tariff"
      inputMode="numeric"
      enterKeyHint="done"
      value={invalidText ?? String(savedFreeDays ?? '')}
      error={invalidText && INVALID_FREE_DAYS_MESSAGE}
      onChangeText={handleChange}
    />
  );
}

export function ContractCard({ shipmentId, isCombined }: ContractCardProps): ReactElement {
  const kinds: ClockKind[] = isCombined ? ['COMBINED'] : ['DEMURRAGE', 'DETENTION'];
  return (
    <Card>
      {kinds.map((kind) => (
        <FreeDaysField key={kind} shipmentId={shipmentId} kind={kind} />
      ))}
      <Text variant="detail" color="muted">
        These days apply to every container of this shipment and stay on this phone.
      </Text>
    </Card>
  );
}
