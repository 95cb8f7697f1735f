import { Children, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { BROWSER_FONT_SCALE, FONT_FAMILIES, TYPOGRAPHY } from '../theme/tokens';
import { useForegroundColor, type ForegroundColor } from '../theme/useTheme';
import { preventDateLineBreaks } from '../utils/dateFormat';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ForegroundColor;
}

function getBrowserScaleStyle(
  style: StyleProp<TextStyle>,
  maxScale: number,
): TextStyle | undefined {
  const scale = Math.min(BROWSER_FONT_SCALE, maxScale);
  if (scale === 1) return undefined;
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colorStyle = { color: useForegroundColor(color) };
  const weightStyle = weight && { fontFamily: FONT_FAMILIES[weight] };
  const textStyle = [styles[variant], weightStyle, colorStyle, style];
  const scaleStyle = getBrowserScaleStyle(textStyle, textProps.maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText {...textProps} style={[textStyle, scaleStyle]}>
      {Children.map(children, (child) =>
        typeof child === 'string' ? preventDateLineBreaks(child) : child,
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
