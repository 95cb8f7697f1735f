import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../theme/useTheme';
import { usePreferences } from './usePreferences';

export function ThemeSwitch(): ReactElement {
  const { updatePreferences } = usePreferences();
  const otherScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return (
    <IconButton
      icon="contrast"
      label={`Switch to ${otherScheme} theme`}
      onPress={() => updatePreferences({ theme: otherScheme })}
    />
  );
}
