import { addDays } from '@fairlead/domain/common/calendar';
import type { LocalDate } from '@fairlead/domain/common/primitives';
import {
  computeClocks,
  type ClockContext,
  type ImportDates,
} from '@fairlead/domain/freeTime/clocks';
import type { Container } from '@fairlead/domain/shipments/shipment';
import { CLOCK_LABELS } from '@fairlead/domain/tariffs/tariff';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ChargeBreakdown } from './ChargeBreakdown';
import { formatTotal } from './clockText';
import { MissingClockNote } from './MissingClockNote';

const MAX_DAYS_AHEAD = 180;

interface WhatIfCardProps {
  container: Container;
  dates: ImportDates;
  context: ClockContext;
}

function getLaterDate(minDate: LocalDate, date: LocalDate | undefined): LocalDate {
  return date && date > minDate ? date : minDate;
}

/** Prices the pick-up and empty return that are still to come. */
export function WhatIfCard({ container, dates, context }: WhatIfCardProps): ReactElement {
  const [chosenPickUpDate, setChosenPickUpDate] = useState<LocalDate>();
  const [chosenReturnDate, setChosenReturnDate] = useState<LocalDate>();

  const minPickUpDate = getLaterDate(context.today, dates.availableOn);
  const gateOutOn = dates.gateOutOn ?? getLaterDate(minPickUpDate, chosenPickUpDate);
  const minReturnDate = getLaterDate(context.today, gateOutOn);
  const emptyReturnOn = getLaterDate(minReturnDate, chosenReturnDate);
  const clocks = computeClocks(container, context, { gateOutOn, emptyReturnOn });

  return (
    <Card>
      {!dates.gateOutOn && (
        <DateField
          label="I pick up on"
          value={gateOutOn}
          minDate={minPickUpDate}
          maxDate={addDays(minPickUpDate, MAX_DAYS_AHEAD)}
          onChange={setChosenPickUpDate}
        />
      )}
      <DateField
        label="I return the empty on"
        value={emptyReturnOn}
        minDate={minReturnDate}
        maxDate={addDays(minReturnDate, MAX_DAYS_AHEAD)}
        onChange={setChosenReturnDate}
      />
      {clocks.map((clock) => (
        <ChargeBreakdown key={clock.kind} title={CLOCK_LABELS[clock.kind]} clock={clock} />
      ))}
      <Row spread wrap role="status">
        <Text variant="heading">You would pay</Text>
        <Text variant="heading">{formatTotal(clocks)}</Text>
      </Row>
      <MissingClockNote clocks={clocks} />
    </Card>
  );
}
