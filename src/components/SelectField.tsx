import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconName;
  error?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        trailing={<Icon name="chevron-down" size={18} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
