import type { Routing } from '@fairlead/domain/schedules/routing';
import { findFirstVesselLeg } from '@fairlead/domain/schedules/routingRules';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { ValueRow } from '../../components/ValueRow';
import { useCalendarExport } from '../../store/useCalendarExport';
import { useDateFormatter } from '../../utils/dateFormat';
import { createCutOffEvents, listCutOffs } from './cutOffs';

interface CutOffListProps {
  routing: Routing;
  nowMs: number;
}

export function CutOffList({ routing, nowMs }: CutOffListProps): ReactElement | null {
  const { formatShortDateTime } = useDateFormatter();
  const exportEvents = useCalendarExport();
  const cutOffs = listCutOffs(routing);
  if (cutOffs.length === 0) return null;

  const isUpcoming = (time: string): boolean => Date.parse(time) > nowMs;
  const upcomingEvents = createCutOffEvents(routing).filter(({ start }) => isUpcoming(start));
  const calendarButton = upcomingEvents.length > 0 && (
    <Button
      variant="link"
      icon="calendar-outline"
      label="Add to calendar"
      onPress={() => exportEvents('cut-offs', upcomingEvents)}
    />
  );
  return (
    <Column gap="xs">
      <SectionTitle title={`In ${findFirstVesselLeg(routing)?.fromName}`} action={calendarButton} />
      {cutOffs.map(({ kind, label, time }) => (
        <ValueRow
          key={kind}
          label={label}
          value={`${isUpcoming(time) ? '' : 'Passed '}${formatShortDateTime(time)}`}
          color={isUpcoming(time) ? 'text' : 'warning'}
        />
      ))}
    </Column>
  );
}
