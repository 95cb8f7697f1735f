import type { Ref } from 'react';
import type { View } from 'react-native';

export interface FocusScopeProps {
  ref?: Ref<View>;
  inert?: boolean;
}

// iOS and Android move the focus between screens and modals by themselves. See useFocus.web.ts.

export function useFocusScope(_isActive: boolean): FocusScopeProps {
  return {};
}

export function useFocusRestoration(): void {}
