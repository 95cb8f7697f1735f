import { isEventOverdue } from '@fairlead/domain/shipments/attention';
import type { ShipmentEvent } from '@fairlead/domain/shipments/shipment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';
import { useDateFormatter } from '../../utils/dateFormat';
import { useNow } from '../../utils/useNow';
import { joinDetails } from '../shipments/shipmentText';

const MARKER_SIZE = 12;

interface EventRowProps {
  event: ShipmentEvent;
  isOverdue: boolean;
  isLast: boolean;
}

interface EventGroupProps {
  title: string;
  events: ShipmentEvent[];
}

function EventRow({ event, isOverdue, isLast }: EventRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatShortDate, formatShortDateTime, formatTime } = useDateFormatter();
  const { description, location, vessel, voyage, time, isActual } = event;
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, isActual && styles.actual]} />
        {!isLast && <View style={[styles.connector, isActual && styles.actual]} />}
      </View>
      <Column fill style={!isLast && styles.spacedContent}>
        <Text weight="semibold">{description}</Text>
        {isLargeText && <Text weight="medium">{formatShortDateTime(time)}</Text>}
        <Text variant="detail" color="muted">
          {joinDetails(location, [vessel, voyage].filter(Boolean).join(' '))}
        </Text>
        {isOverdue && (
          <Text variant="detail" weight="medium" color="warning">
            Overdue, not confirmed yet
          </Text>
        )}
      </Column>
      {!isLargeText && (
        <Column style={styles.timeColumn}>
          <Text weight="medium" style={styles.time}>
            {formatShortDate(time)}
          </Text>
          <Text variant="detail" color="muted" style={styles.time}>
            {formatTime(time)}
          </Text>
        </Column>
      )}
    </View>
  );
}

function EventGroup({ title, events }: EventGroupProps): ReactElement | null {
  const now = new Date(useNow());
  if (events.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="caption" weight="semibold" color="muted">
        {title}
      </Text>
      <View role="list" aria-label={title}>
        {events.map((event, index) => (
          <EventRow
            key={index}
            event={event}
            isOverdue={isEventOverdue(event, now)}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
    </Column>
  );
}

/** `events` is newest first. Planned events are grouped above actual ones. */
export function EventTimeline({ events }: { events: ShipmentEvent[] }): ReactElement {
  return (
    <Column gap="lg">
      <EventGroup title="Planned" events={events.filter(({ isActual }) => !isActual)} />
      <EventGroup title="Actual · local times" events={events.filter(({ isActual }) => isActual)} />
    </Column>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: theme.muted,
    borderRadius: RADIUS.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: theme.border },
  actual: { borderColor: theme.progress, backgroundColor: theme.progress },
  spacedContent: { paddingBottom: SPACING.md },
  timeColumn: { maxWidth: '40%' },
  time: { textAlign: 'right' },
}));
