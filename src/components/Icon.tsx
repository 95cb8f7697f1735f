import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useForegroundColor, type ForegroundColor } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={useForegroundColor(color)}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
