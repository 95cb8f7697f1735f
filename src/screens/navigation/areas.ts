import { lazy, type ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { ScreenName } from './screenParams';

interface ScreenDefinition {
  name: ScreenName;
  /** Relative to the path of the area. */
  path: string;
  component: ComponentType<never>;
}

export interface Area {
  /** The route name of the area's stack, and the first segment of its links. */
  id: string;
  title: string;
  icon: IconName;
  isInTabBar?: boolean;
  /** The area opens on the first. */
  screens: [ScreenDefinition, ...ScreenDefinition[]];
}

function defineLazyScreen<Props>(
  name: ScreenName,
  path: string,
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ScreenDefinition {
  return { name, path, component: lazy(importScreen) };
}

export const AREAS: Area[] = [
  {
    id: 'settings',
    title: 'Settings',
    icon: 'settings-outline',
    screens: [defineLazyScreen('Settings', '', () => import('../SettingsScreen'))],
  },
];
