import type { ReactElement } from 'react';
import { DeletableRow } from '../../components/DeletableRow';
import { getDeviceToday, useDateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import type { ScheduleQuery } from './scheduleSlice';
import { DATE_MODE_VERBS } from './searchParams';

interface HistoryCardProps {
  entry: ScheduleQuery;
  onPress: () => void;
  onDelete: () => void;
}

export function HistoryCard({ entry, onPress, onDelete }: HistoryCardProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const { origin, destination, dateMode, startDate, weeks } = entry;
  const start = startDate > getDeviceToday() ? formatShortDate(startDate) : 'today';
  return (
    <DeletableRow
      icon="time-outline"
      title={`${origin.name} to ${destination.name}`}
      subtitle={`${DATE_MODE_VERBS[dateMode]} from ${start} · ${formatCount(weeks, 'week')}`}
      onPress={onPress}
      onDelete={onDelete}
    />
  );
}
