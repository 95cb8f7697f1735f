import type { ReactElement } from 'react';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { Field } from './Field';
import { Row } from './Layout';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Stretches the chips across the row, like a segmented control. */
  fill?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  fill,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field label={isLabelHidden ? undefined : label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.chip, fill && styles.fill, isSelected && styles.selectedChip]}
            >
              <Text weight="medium" color={isSelected ? 'onAccent' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((theme) => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: theme.field,
  },
  fill: { flexGrow: 1 },
  selectedChip: { backgroundColor: theme.accent },
}));
