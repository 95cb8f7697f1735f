import {
  MAX_PERIOD_WEEKS,
  scheduleSearchSchema,
  type DateMode,
} from '@fairlead/domain/schedules/scheduleSearch';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/option';
import { SelectField } from '../../components/SelectField';
import { toDeviceDate } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { useNow } from '../../utils/useNow';
import { PlacePairFields } from '../places/PlacePairFields';
import type { ScheduleQuery } from './scheduleSlice';
import { DEFAULT_PERIOD_WEEKS } from './searchParams';

const DATE_MODE_OPTIONS = createOptions<DateMode>({ DEPART: 'Departure', ARRIVE: 'Arrival' });
const PERIOD_OPTIONS = Array.from({ length: MAX_PERIOD_WEEKS }, (_, index) => ({
  value: index + 1,
  label: formatCount(index + 1, 'week'),
}));

export type ScheduleFormValues = Omit<ScheduleQuery, 'id' | 'searchedAt'>;

interface ScheduleFormProps {
  initialValues: ScheduleFormValues | undefined;
  onSubmit: (values: ScheduleFormValues) => void;
}

export function ScheduleForm({ initialValues, onSubmit }: ScheduleFormProps): ReactElement {
  const today = toDeviceDate(new Date(useNow()));
  const [places, setPlaces] = useState({
    origin: initialValues?.origin,
    destination: initialValues?.destination,
  });
  const [dateMode, setDateMode] = useState(initialValues?.dateMode ?? 'DEPART');
  const [pickedDate, setPickedDate] = useState(initialValues?.startDate);
  const [weeks, setWeeks] = useState(initialValues?.weeks ?? DEFAULT_PERIOD_WEEKS);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { origin, destination } = places;
  const startDate = pickedDate ?? today;
  const { error } = scheduleSearchSchema.safeParse({
    from: origin?.code,
    to: destination?.code,
    mode: dateMode,
    start: startDate,
    weeks,
  });
  const fieldErrors = wasSubmitted ? error?.flatten().fieldErrors : undefined;

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!error && origin && destination) {
      onSubmit({ origin, destination, dateMode, startDate, weeks });
    }
  }

  return (
    <Card>
      <Column gap="md">
        <PlacePairFields
          origin={origin}
          destination={destination}
          onChange={setPlaces}
          originError={fieldErrors?.from?.[0]}
          destinationError={fieldErrors?.to?.[0]}
        />
        <ChipGroup
          fill
          label="Search by"
          options={DATE_MODE_OPTIONS}
          value={dateMode}
          onChange={setDateMode}
        />
        <Row wrap gap="md" style={styles.periodRow}>
          <Column style={styles.periodField}>
            <DateField
              label="Start date"
              value={startDate}
              onChange={setPickedDate}
              error={fieldErrors?.start?.[0]}
            />
          </Column>
          <Column style={styles.periodField}>
            <SelectField
              label="Period"
              options={PERIOD_OPTIONS}
              value={weeks}
              onChange={setWeeks}
            />
          </Column>
        </Row>
        <Button icon="search" label="Find sailings" onPress={handleSubmit} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  periodRow: { alignItems: 'flex-start' },
  periodField: { flexGrow: 1, flexBasis: 140 },
});
