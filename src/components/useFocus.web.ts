import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { FocusScopeProps } from './useFocus';

const DEFAULT_TARGET_SELECTOR = 'h1, [aria-current="page"]';

/**
 * Returns props for a view that stays mounted while hidden. It is inert while `isActive` is false.
 * On activation, the focus goes to its last focused control, or else to its title or current item.
 */
export function useFocusScope(isActive: boolean): FocusScopeProps {
  const ref = useRef<View & HTMLElement>(null);
  const lastFocusedElement = useRef<HTMLElement>(null);

  useEffect(() => {
    const scope = ref.current;
    if (!isActive || !scope) return;

    const target = lastFocusedElement.current?.isConnected
      ? lastFocusedElement.current
      : scope.querySelector<HTMLElement>(DEFAULT_TARGET_SELECTOR);
    if (target?.matches('h1')) target.tabIndex = -1;
    target?.focus({ preventScroll: true });

    function handleFocusIn(event: FocusEvent): void {
      const element = event.target as HTMLElement;
      // Restoring the focus to a text field would open a phone's keyboard.
      lastFocusedElement.current = element.matches('input, textarea') ? null : element;
    }
    scope.addEventListener('focusin', handleFocusIn);
    return () => scope.removeEventListener('focusin', handleFocusIn);
  }, [isActive]);

  return { ref, inert: !isActive };
}

/**
 * On unmount, returns the focus to the element that had it before the first render.
 * React Native Web's Modal reads that element too late when a child has `autoFocus`.
 */
export function useFocusRestoration(): void {
  const [previousElement] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => previousElement?.focus({ preventScroll: true }), [previousElement]);
}
