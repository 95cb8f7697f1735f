import { LOCAL_DATE_FORMAT } from '@fairlead/domain/common/calendar';
import type { LocalDate } from '@fairlead/domain/common/primitives';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** The weekday row and six weeks, so that the sheet keeps its height from month to month. */
const GRID_ROW_COUNT = 7;

interface MonthCalendarProps {
  date: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({
  date,
  minDate,
  maxDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = moment.utc(date).startOf('month').add(monthOffset, 'months');
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().add(index, 'days'),
  );

  return (
    <View>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="heading" aria-live="polite" style={styles.monthName}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={styles.cell}>
            <Text variant="caption" color="muted">
              {weekday}
            </Text>
          </View>
        ))}
        {WEEKDAYS.slice(0, month.isoWeekday() - 1).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map((day) => {
          const dayDate = day.format(LOCAL_DATE_FORMAT);
          const isSelected = dayDate === date;
          return (
            <Touchable
              key={dayDate}
              aria-label={day.format('D MMMM YYYY')}
              disabled={dayDate < (minDate ?? dayDate) || dayDate > (maxDate ?? dayDate)}
              onPress={() => onSelect(dayDate)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <Text weight="medium" color={isSelected ? 'onAccent' : 'text'}>
                {day.date()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  monthName: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', minHeight: GRID_ROW_COUNT * TOUCH_TARGET_SIZE },
  cell: {
    width: `${100 / WEEKDAYS.length}%`,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedCell: { backgroundColor: theme.accent },
}));
