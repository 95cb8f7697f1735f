import type { PriceList } from '@fairlead/domain/tariffs/chargeGroups';
import { formatDayRange, type ClockRules, type Tariff } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { formatMoney } from '../../utils/numberFormat';
import { formatContainerType } from './tariffText';

const MIN_COLUMN_WIDTH = 58;
/** Page, card and row padding on both sides. */
const HORIZONTAL_PADDING = 2 * (SPACING.lg + SPACING.lg + SPACING.sm);

interface TierRow {
  label: string;
  isFree?: boolean;
  formatCell: (tariff: Tariff) => string;
}

function formatColumnTitle(tariff: Tariff): string {
  return formatContainerType(tariff) ?? 'Per container';
}

function createRows({ freeDays, tiers }: ClockRules): TierRow[] {
  const tierRows = tiers.map((tier, index) => ({
    label: formatDayRange(tier),
    // The caption above the table names the currency.
    formatCell: ({ clock, amount, currency }: Tariff) =>
      formatMoney(clock?.tiers[index]?.amount ?? amount, currency)
        .replace(currency, '')
        .trim(),
  }));
  if (freeDays === 0) return tierRows;
  const label = formatDayRange({ fromDay: 1, toDay: freeDays });
  return [{ label, isFree: true, formatCell: () => 'Free' }, ...tierRows];
}

function Table({ rows, columns }: { rows: TierRow[]; columns: Tariff[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={[styles.row, styles.headerRow]}>
        <Text role="columnheader" variant="caption" color="muted" style={styles.rowHeader}>
          Period
        </Text>
        {columns.map((tariff) => (
          <Text
            key={tariff.id}
            role="columnheader"
            variant="caption"
            weight="semibold"
            style={styles.cell}
          >
            {formatColumnTitle(tariff)}
          </Text>
        ))}
      </View>
      {rows.map(({ label, isFree, formatCell }) => (
        <View key={label} role="row" style={[styles.row, styles.bodyRow]}>
          <Text role="rowheader" variant="detail" color="muted" style={styles.rowHeader}>
            {label}
          </Text>
          {columns.map((tariff) => (
            <Text
              key={tariff.id}
              role="cell"
              variant="detail"
              weight="medium"
              color={isFree ? 'good' : 'text'}
              style={styles.cell}
            >
              {formatCell(tariff)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

/** One column per container type. Columns that do not fit continue in a further table. */
export function TierTable({
  priceList,
  rules,
}: {
  priceList: PriceList;
  rules: ClockRules;
}): ReactElement[] {
  const { width, fontScale } = useWindowDimensions();
  const tableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING;
  const columnCount = Math.max(1, Math.floor(tableWidth / (MIN_COLUMN_WIDTH * fontScale)) - 1);
  const rows = createRows(rules);
  return Array.from({ length: Math.ceil(priceList.length / columnCount) }, (_, index) => (
    <Table
      key={index}
      rows={rows}
      columns={priceList.slice(index * columnCount, (index + 1) * columnCount)}
    />
  ));
}

const useStyles = createStylesHook((theme) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  headerRow: { backgroundColor: theme.field },
  bodyRow: { borderTopWidth: 1, borderTopColor: theme.border },
  rowHeader: { flex: 1.7 },
  cell: { flex: 1, textAlign: 'right' },
}));
