import { addDays } from '@fairlead/domain/common/calendar';
import type { RoutingOrder } from '@fairlead/domain/schedules/routingRules';
import type { ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { createOptions } from '../../components/option';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useDateFormatter } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { DATE_MODE_VERBS } from './searchParams';

const ORDER_LABELS: Record<RoutingOrder, string> = {
  SCORE: 'Best first',
  ARRIVAL: 'Earliest arrival',
  TRANSIT: 'Shortest transit',
};

interface ResultsHeaderProps {
  search: ScheduleSearch;
  routingCount: number;
  order: RoutingOrder;
  onChangeOrder: (order: RoutingOrder) => void;
}

export function ResultsHeader({
  search: { mode, start, weeks },
  routingCount,
  order,
  onChangeOrder,
}: ResultsHeaderProps): ReactElement {
  const { formatShortDate } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastDate = addDays(start, weeks * 7 - 1);
  const period = `${DATE_MODE_VERBS[mode]} ${formatShortDate(start)} to ${formatShortDate(lastDate)}`;
  return (
    <Column>
      <Row wrap spread>
        <Column role="status" style={styles.summary}>
          <Text weight="semibold">{formatCount(routingCount, 'sailing')}</Text>
          <Text variant="detail" color="muted">
            {period}
          </Text>
        </Column>
        <Touchable
          aria-label={`Sort by: ${ORDER_LABELS[order]}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.orderButton}
        >
          <Text variant="detail" weight="semibold" color="accent">
            {ORDER_LABELS[order]}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
      </Row>
      <OptionSheet
        title="Sort by"
        isOpen={isSheetOpen}
        options={createOptions(ORDER_LABELS)}
        value={order}
        onSelect={onChangeOrder}
        onClose={() => setIsSheetOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, maxWidth: '100%' },
  orderButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
