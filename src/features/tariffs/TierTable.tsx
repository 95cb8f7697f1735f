import type { PriceList } from '@fairlead/domain/tariffs/chargeGroups';
import { formatDayRange, type ClockRules, type Tariff } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { useFontScale, useIsLargeText } from '../../theme/useFontScale';
import { createStylesHook } from '../../theme/useTheme';
import { formatMoney } from '../../utils/numberFormat';
import { formatContainerType } from './tariffText';

const ROW_HEADER_WIDTH = 80;
const MIN_COLUMN_WIDTH = 48;
const DIGIT_WIDTH = 8.5;
/** Page, card and row padding on both sides. */
const HORIZONTAL_PADDING = 2 * (SPACING.lg + SPACING.lg + SPACING.sm);

interface TierRow {
  label: string;
  isHeader?: boolean;
  isFree?: boolean;
  formatCell: (tariff: Tariff) => string;
}

function createHeaderRow(priceList: PriceList): TierRow {
  return {
    label: 'Period',
    isHeader: true,
    formatCell: (tariff) => formatContainerType(tariff, priceList) ?? 'Per container',
  };
}

function createBodyRows({ freeDays, tiers }: ClockRules): TierRow[] {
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

/** How many columns fit on the page without breaking an amount across lines. */
function getColumnCount(cellTexts: string[], windowWidth: number, fontScale: number): number {
  const tableWidth = (Math.min(windowWidth, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING) / fontScale;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    ...cellTexts.map(({ length }) => length * DIGIT_WIDTH),
  );
  return Math.max(1, Math.floor((tableWidth - ROW_HEADER_WIDTH) / columnWidth));
}

function TableRow({ row, columns }: { row: TierRow; columns: Tariff[] }): ReactElement {
  const styles = useStyles();
  const labelWidth = ROW_HEADER_WIDTH * useFontScale();
  const { label, isHeader, isFree, formatCell } = row;
  // Automatic wrapping would break "Days 8–14" at the dash.
  const labelText = useIsLargeText() ? label.replace(' ', '\n') : label;
  const variant = isHeader ? 'caption' : 'detail';
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      <Text
        role={isHeader ? 'columnheader' : 'rowheader'}
        variant={variant}
        color="muted"
        style={[styles.rowHeader, { width: labelWidth }]}
      >
        {labelText}
      </Text>
      {columns.map((tariff) => (
        <Text
          key={tariff.id}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={variant}
          weight={isHeader ? 'semibold' : 'medium'}
          color={isFree ? 'good' : 'text'}
          style={styles.cell}
        >
          {formatCell(tariff)}
        </Text>
      ))}
    </View>
  );
}

function Table({ rows, columns }: { rows: TierRow[]; columns: Tariff[] }): ReactElement {
  return (
    <View role="table" style={useStyles().table}>
      {rows.map((row) => (
        <TableRow key={row.label} row={row} columns={columns} />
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
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const bodyRows = createBodyRows(rules);
  const cellTexts = bodyRows.flatMap(({ formatCell }) => priceList.map(formatCell));
  const columnCount = getColumnCount(cellTexts, width, fontScale);
  return Array.from({ length: Math.ceil(priceList.length / columnCount) }, (_, index) => (
    <Table
      key={index}
      rows={[createHeaderRow(priceList), ...bodyRows]}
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
  rowHeader: { maxWidth: '45%' },
  cell: { flex: 1, textAlign: 'right' },
}));
