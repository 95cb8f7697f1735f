import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  BROWSER_FONT_SCALE,
  NO_FOCUS_RING,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Field, useFieldBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** Controls, such as an `IconButton`, that sit flush with the edges of the field. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  leading,
  trailing,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View style={useFieldBoxStyle(error, isFocused)}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error}
          placeholderTextColor={theme.muted}
          keyboardAppearance={theme.scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: theme.text }, style]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS draws the text of an input off-centre when it has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.input.fontSize * BROWSER_FONT_SCALE,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    ...NO_FOCUS_RING,
  },
  leading: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  trailing: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
