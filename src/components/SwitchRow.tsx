import type { ReactElement } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const control = (
    // This Pressable takes the switch's own click, which would otherwise toggle the row again.
    <Pressable accessible={false} tabIndex={-1}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: theme.muted, true: theme.progress }}
        thumbColor={theme.switchThumb}
        {...(Platform.OS === 'web' && { activeThumbColor: theme.switchThumb })}
      />
    </Pressable>
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={description} icon={icon} trailing={control} />
    </Pressable>
  );
}
