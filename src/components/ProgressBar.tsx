import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const BAR_HEIGHT = 6;
const GAP_PERCENT = 1.5;

interface ProgressBarProps {
  label: string;
  doneCount: number;
  totalCount: number;
}

/** One segment per step. */
export function ProgressBar({ label, doneCount, totalCount }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const segmentCount = Math.max(totalCount, 1);
  const stepPercent = (100 + GAP_PERCENT) / segmentCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={doneCount}
      style={styles.bar}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <Rect
            key={index}
            x={`${index * stepPercent}%`}
            width={`${stepPercent - GAP_PERCENT}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={index < doneCount ? theme.progress : theme.border}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, flexBasis: 80, height: BAR_HEIGHT } });
