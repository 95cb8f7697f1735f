import type { Clock } from '@fairlead/domain/freeTime/clocks';
import { formatDayRange } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { formatMoney } from '../../utils/numberFormat';

/** The arithmetic of one clock: its free days, then each run of days at one rate. */
export function ChargeBreakdown({ title, clock }: { title: string; clock: Clock }): ReactElement {
  const { freeDays, daysUsed, chargeLines, amount, currency } = clock;
  const usedFreeDays = Math.min(freeDays, daysUsed);
  return (
    <Column gap="xs" style={useStyles().panel}>
      <Row spread wrap>
        <Text weight="semibold">{title}</Text>
        <Text weight="semibold">{formatMoney(amount, currency)}</Text>
      </Row>
      {usedFreeDays > 0 && (
        <BreakdownRow label={formatDayRange({ fromDay: 1, toDay: usedFreeDays })} value="Free" />
      )}
      {chargeLines.map((line) => (
        <BreakdownRow
          key={line.fromDay}
          label={formatDayRange(line)}
          formula={`${line.dayCount} × ${formatMoney(line.dailyRate, currency)}`}
          value={formatMoney(line.amount, currency)}
        />
      ))}
    </Column>
  );
}

interface BreakdownRowProps {
  label: string;
  formula?: string;
  value: string;
}

function BreakdownRow({ label, formula, value }: BreakdownRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.description}>
        <Text variant="detail">{label}</Text>
        {formula !== undefined && (
          <Text variant="detail" color="muted">
            {formula}
          </Text>
        )}
      </View>
      <Text variant="detail">{value}</Text>
    </Row>
  );
}

const useStyles = createStylesHook((theme) => ({
  panel: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: theme.field },
  row: { alignItems: 'flex-start' },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
