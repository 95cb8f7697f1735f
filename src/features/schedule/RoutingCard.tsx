import type { Routing } from '@fairlead/domain/schedules/routing';
import { getAvailability } from '@fairlead/domain/schedules/routingRules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { useDateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { CutOffList } from './CutOffList';
import { CompactLegList, DetailedLegList } from './LegList';
import { formatTransshipments } from './routingText';

interface RoutingCardProps {
  routing: Routing;
  nowMs: number;
  isBest: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onQuote: () => void;
  onShare: () => void;
}

export function RoutingCard({
  routing,
  nowMs,
  isBest,
  isExpanded,
  onToggle,
  onQuote,
  onShare,
}: RoutingCardProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const availability = getAvailability(routing, nowMs);
  const hasDeparted = availability === 'DEPARTED';
  const factTone = hasDeparted ? 'neutral' : 'accent';
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <Row style={styles.heading}>
          <Row fill spread wrap>
            <Text variant="title" color={hasDeparted ? 'muted' : 'text'}>
              {formatShortDate(routing.departure)} → {formatShortDate(routing.arrival)}
            </Text>
            {isBest && <Pill tone="good" label="Best" />}
            {hasDeparted && <Pill tone="neutral" label="Departed" />}
            {availability === 'CUT_OFF_PASSED' && <Pill tone="warning" label="Cut-off passed" />}
          </Row>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="muted" />
        </Row>
        <Row wrap>
          <Pill tone={factTone} label={formatCount(routing.transitDays, 'day')} />
          <Pill tone={factTone} label={formatTransshipments(routing.transshipments)} />
        </Row>
        {!isExpanded && <CompactLegList legs={routing.legs} />}
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <DetailedLegList legs={routing.legs} />
          <CutOffList routing={routing} nowMs={nowMs} />
          <Row wrap>
            {!hasDeparted && (
              <Button fill icon="pricetag-outline" label="Quote" onPress={onQuote} />
            )}
            <Button fill variant="tinted" icon="share-outline" label="Share" onPress={onShare} />
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The summary carries the padding, so that the whole collapsed card is one touch target.
  card: { padding: 0, gap: 0 },
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { alignItems: 'flex-start' },
  details: { marginTop: -SPACING.xs, padding: SPACING.lg, paddingTop: 0 },
});
