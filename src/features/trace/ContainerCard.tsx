import { describeIsoType } from '@fairlead/domain/shipments/isoType';
import type { Container } from '@fairlead/domain/shipments/shipment';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useDateFormatter } from '../../utils/dateFormat';
import { formatContainerNumber, formatEvent, STATUS_LABELS } from '../shipments/shipmentText';
import { EventTimeline } from './EventTimeline';

interface ContainerCardProps {
  container: Container;
  isExpanded: boolean;
  onToggle: (containerNumber: string) => void;
  /** Rendered above the timeline. */
  children?: ReactNode;
}

export const ContainerCard = memo(function ContainerCard({
  container,
  isExpanded,
  onToggle,
  children,
}: ContainerCardProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const { number, isoType, status, lastEvent, events } = container;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => onToggle(number)} style={styles.header}>
        <Row>
          <Icon name="cube-outline" color="accent" />
          <Row fill wrap spread gap="xs">
            <Text variant="heading">{formatContainerNumber(number)}</Text>
            <Text variant="detail" color="muted">
              {describeIsoType(isoType)}
            </Text>
          </Row>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
        {!isExpanded && (
          <Text variant="detail" color="muted">
            {lastEvent ? formatEvent(lastEvent, formatShortDate) : STATUS_LABELS[status]}
          </Text>
        )}
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.body}>
          {children}
          <EventTimeline events={events} />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  body: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
