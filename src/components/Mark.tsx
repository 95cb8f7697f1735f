import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';
import { MARK } from '../theme/mark';

export function Mark({ size }: { size: number }): ReactElement {
  const { canvasSize, cornerRadius, paths } = MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
      <Rect width={canvasSize} height={canvasSize} rx={cornerRadius} fill={BRAND_COLORS.accent} />
      <Path d={paths.join('')} fill={BRAND_COLORS.onAccent} />
    </Svg>
  );
}
