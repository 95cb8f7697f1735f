import type { Clock } from '@fairlead/domain/freeTime/clocks';
import type { Container } from '@fairlead/domain/shipments/shipment';
import { CLOCK_LABELS } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useDateFormatter } from '../../utils/dateFormat';
import { useNow } from '../../utils/useNow';
import { selectClocks } from './clockSelectors';
import { describeCountdown, formatTotal, getClockTone } from './clockText';
import { useTermsRefresh } from './useTermsRefresh';

interface FreeTimeRowProps {
  shipmentId: string;
  container: Container;
  onPress: () => void;
}

function summarizeClocks(
  clocks: Clock[],
  { kind, status, daysLeft }: Clock,
  lastFreeDayText: string,
): { title: string; detail: string } {
  if (status === 'FORECAST') {
    return { title: `Free until about ${lastFreeDayText}`, detail: 'Forecast from the ETA' };
  }
  const isCharged = clocks.some(({ amount }) => amount > 0);
  if (daysLeft === undefined) {
    const title = isCharged ? `Estimated ${formatTotal(clocks)}` : 'Within free time';
    const isComplete = kind === 'COMBINED' || clocks.length > 1;
    return { title, detail: isComplete ? CLOCK_LABELS.COMBINED : `${CLOCK_LABELS[kind]} only` };
  }
  return {
    title: describeCountdown(daysLeft),
    detail: isCharged
      ? `Estimated ${formatTotal(clocks)} so far`
      : `${CLOCK_LABELS[kind]} free until ${lastFreeDayText}`,
  };
}

/** One container's free time in brief. Renders nothing where there is no figure. */
export function FreeTimeRow({
  shipmentId,
  container,
  onPress,
}: FreeTimeRowProps): ReactElement | null {
  const theme = useTheme();
  const { formatShortDate } = useDateFormatter();
  const nowMs = useNow();
  const clocks = useAppSelector((state) => selectClocks(state, shipmentId, container, nowMs));
  useTermsRefresh([container]);
  const latestClock = clocks.at(-1);
  if (!latestClock) return null;

  const tone = getClockTone(latestClock);
  const lastFreeDayText = formatShortDate(latestClock.lastFreeDay);
  const { title, detail } = summarizeClocks(clocks, latestClock, lastFreeDayText);
  return (
    <Touchable
      aria-label={`Free time: ${title}. ${detail}`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: theme.tones[tone].tint }]}
    >
      <Icon name="alarm-outline" color={tone} />
      <Column fill>
        <Text weight="semibold" color={tone}>
          {title}
        </Text>
        <Text variant="detail" color={tone}>
          {detail}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
