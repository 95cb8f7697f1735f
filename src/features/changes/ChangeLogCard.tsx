import type { ShipmentChange } from '@fairlead/domain/changes/shipmentChange';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useDateFormatter } from '../../utils/dateFormat';
import { useIsForeground } from '../../utils/useIsForeground';
import { markChangesSeen, selectChangeLog, type LogEntry } from './changesSlice';
import { describeChange } from './changeText';

const COLLAPSED_ENTRY_COUNT = 2;

interface ChangeLogCardProps {
  shipmentId: string;
  /** Changes count as seen only while the screen that holds the card is in front. */
  isFocused: boolean;
}

function getChangeSymbol(change: ShipmentChange): { icon: IconName; tone: Tone } {
  if (change.kind === 'MILESTONE_REACHED') return { icon: 'flag-outline', tone: 'info' };
  if (change.kind === 'VESSEL_ROLLED') return { icon: 'boat-outline', tone: 'warning' };
  const isDelay = Date.parse(change.eta) > Date.parse(change.previousEta);
  return { icon: 'time-outline', tone: isDelay ? 'warning' : 'good' };
}

function ChangeRow({ entry, isNew }: { entry: LogEntry; isNew: boolean }): ReactElement {
  const dateFormatter = useDateFormatter();
  const { title, detail } = describeChange(entry.change, dateFormatter);
  const { icon, tone } = getChangeSymbol(entry.change);
  return (
    <Row role="listitem" gap="md" style={styles.row}>
      <View style={[styles.symbol, { backgroundColor: useTheme().tones[tone].tint }]}>
        <Icon name={icon} size={16} color={tone} />
      </View>
      <Column fill>
        <Row>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {isNew && <Pill label="New" />}
        </Row>
        <Text variant="detail">{detail}</Text>
        <Text variant="caption" color="muted">
          Reported {dateFormatter.formatDeviceTime(entry.detectedAt)}
        </Text>
      </Column>
    </Row>
  );
}

function ChangeLog({ shipmentId, isFocused }: ChangeLogCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const log = useAppSelector((state) => selectChangeLog(state, shipmentId));
  const isVisible = useIsForeground() && isFocused;
  const [initialSeenNumber] = useState(log?.lastSeenNumber ?? 0);
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = log?.entries;

  useEffect(() => {
    if (isVisible) dispatch(markChangesSeen(shipmentId));
  }, [dispatch, isVisible, shipmentId, entries]);
  if (!entries?.length) return null;

  const isNewEntry = ({ sequenceNumber }: LogEntry): boolean => sequenceNumber > initialSeenNumber;
  const visibleEntries = entries.filter(
    (entry, index) => isExpanded || index < COLLAPSED_ENTRY_COUNT || isNewEntry(entry),
  );
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        What changed
      </Text>
      <Column role="list" aria-label="Changes" gap="md">
        {visibleEntries.map((entry) => (
          <ChangeRow key={entry.sequenceNumber} entry={entry} isNew={isNewEntry(entry)} />
        ))}
      </Column>
      {visibleEntries.length < entries.length && (
        <Button
          variant="link"
          label={`Show all ${entries.length} changes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** The "New" marks last for one visit: the key resets them when the screen's focus changes. */
export function ChangeLogCard(props: ChangeLogCardProps): ReactElement {
  return <ChangeLog key={`${props.shipmentId}/${props.isFocused}`} {...props} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  title: { flex: 1 },
  symbol: { padding: SPACING.sm, borderRadius: RADIUS.full },
});
