import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';
import { MARK } from '../theme/mark';

export function Mark({ size }: { size: number }): ReactElement {
  const { canvasSize, cornerRadius, strokeWidth, paths } = MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
      <Rect width={canvasSize} height={canvasSize} rx={cornerRadius} fill={BRAND_COLORS.accent} />
      {paths.map((path) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={BRAND_COLORS.onAccent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
