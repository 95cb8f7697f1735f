import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { ForegroundColor } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  isBusy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isBusy,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-label={label} aria-busy={isBusy} style={styles.button}>
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
