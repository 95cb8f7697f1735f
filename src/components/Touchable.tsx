import type { KeyboardEvent, ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that shows when it is pressed or disabled. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // React Native Web presses on Space for buttons only; radios and checkboxes need it as well.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || pressableProps.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      {...(role !== 'button' && { onKeyDown: handleKeyDown })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
