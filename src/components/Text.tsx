import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, TYPOGRAPHY } from '../theme/tokens';
import { useForegroundColor, type ForegroundColor } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ForegroundColor;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyle = { color: useForegroundColor(color) };
  const weightStyle = weight && { fontFamily: FONT_FAMILIES[weight] };
  return <NativeText {...textProps} style={[styles[variant], weightStyle, colorStyle, style]} />;
}

const styles = StyleSheet.create(TYPOGRAPHY);
