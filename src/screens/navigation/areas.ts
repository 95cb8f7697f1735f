import { lazy, type ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import DashboardScreen from '../DashboardScreen';
import type { ScreenName } from './screenParams';

interface ScreenDefinition {
  name: ScreenName;
  /** Relative to the path of the area. */
  path: string;
  component: ComponentType<never>;
  preload?: () => Promise<unknown>;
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
  return { name, path, component: lazy(importScreen), preload: importScreen };
}

/** Both areas that open a shipment have these, so that Back returns to where the user was. */
const SHIPMENT_SCREENS = [
  defineLazyScreen('TraceDetail', ':refType/:reference', () => import('../TraceDetailScreen')),
  defineLazyScreen(
    'FreeTime',
    'free-time/:shipmentId/:containerNumber',
    () => import('../FreeTimeScreen'),
  ),
  defineLazyScreen('OfficeDetail', 'office/:officeId', () => import('../OfficeDetailScreen')),
];

export const AREAS: Area[] = [
  {
    id: 'dashboard',
    title: 'Dashboard',
    icon: 'grid-outline',
    isInTabBar: true,
    screens: [{ name: 'Dashboard', path: '', component: DashboardScreen }, ...SHIPMENT_SCREENS],
  },
  {
    id: 'trace',
    title: 'Trace',
    icon: 'search-outline',
    isInTabBar: true,
    screens: [defineLazyScreen('Trace', '', () => import('../TraceScreen')), ...SHIPMENT_SCREENS],
  },
  {
    id: 'schedule',
    title: 'Schedule',
    icon: 'calendar-outline',
    isInTabBar: true,
    screens: [
      defineLazyScreen('Schedule', '', () => import('../ScheduleScreen')),
      defineLazyScreen('ScheduleResults', 'results', () => import('../ScheduleResultsScreen')),
    ],
  },
  {
    id: 'quotation',
    title: 'Quotation',
    icon: 'pricetag-outline',
    isInTabBar: true,
    screens: [defineLazyScreen('Quotation', '', () => import('../QuotationScreen'))],
  },
  {
    id: 'news',
    title: 'News',
    icon: 'newspaper-outline',
    isInTabBar: true,
    screens: [
      defineLazyScreen('News', '', () => import('../NewsScreen')),
      defineLazyScreen('Article', ':articleId', () => import('../ArticleScreen')),
    ],
  },
  {
    id: 'services',
    title: 'Services',
    icon: 'boat-outline',
    screens: [
      defineLazyScreen('Services', '', () => import('../ServicesScreen')),
      defineLazyScreen('RouteDetail', ':routeId', () => import('../RouteDetailScreen')),
      defineLazyScreen('ScheduleResults', 'results', () => import('../ScheduleResultsScreen')),
    ],
  },
  {
    id: 'tariffs',
    title: 'Tariffs',
    icon: 'receipt-outline',
    screens: [
      defineLazyScreen('Tariffs', '', () => import('../TariffsScreen')),
      defineLazyScreen('TariffList', 'charges/:kind', () => import('../TariffListScreen')),
      defineLazyScreen('ExchangeRate', 'exchange-rate', () => import('../ExchangeRateScreen')),
    ],
  },
  {
    id: 'offices',
    title: 'Offices',
    icon: 'business-outline',
    screens: [
      defineLazyScreen('Offices', '', () => import('../OfficesScreen')),
      defineLazyScreen('OfficeDetail', ':officeId', () => import('../OfficeDetailScreen')),
    ],
  },
  {
    id: 'settings',
    title: 'Settings',
    icon: 'settings-outline',
    screens: [defineLazyScreen('Settings', '', () => import('../SettingsScreen'))],
  },
];
