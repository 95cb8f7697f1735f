import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useFontScale';
import { Field, useFieldBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText?: string;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  trailing?: ReactElement;
  error?: string;
}

/** Looks like a text field and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
  icon,
  trailing,
  error,
}: PickerFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  const text = valueText ?? placeholder;
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        accessibilityHint={error}
        onPress={onPress}
        style={useFieldBoxStyle(error)}
      >
        {icon && !isLargeText && <Icon name={icon} size={18} color="muted" />}
        <Text variant="input" color={valueText ? 'text' : 'muted'} style={styles.value}>
          {text}
        </Text>
        {trailing}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
