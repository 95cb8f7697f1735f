import type { IconName } from '../../components/Icon';
import type { ScreenName } from './screenParams';

export interface Area {
  /** The route name of the area's stack, and the first segment of its links. */
  id: string;
  /** The area opens on the screen of this name. */
  title: ScreenName;
  icon: IconName;
  isInTabBar?: boolean;
  /** The other screens of the area, each with its link path below the area's. */
  detailPaths?: Partial<Record<ScreenName, string>>;
}

export const AREAS: Area[] = [
  { id: 'dashboard', title: 'Dashboard', icon: 'grid-outline', isInTabBar: true },
  {
    id: 'trace',
    title: 'Trace',
    icon: 'search-outline',
    isInTabBar: true,
    detailPaths: {
      TraceDetail: ':refType/:reference',
      FreeTime: 'free-time/:shipmentId/:containerNumber',
    },
  },
  {
    id: 'schedule',
    title: 'Schedule',
    icon: 'calendar-outline',
    isInTabBar: true,
    detailPaths: { ScheduleResults: 'results' },
  },
  { id: 'quotation', title: 'Quotation', icon: 'pricetag-outline', isInTabBar: true },
  {
    id: 'news',
    title: 'News',
    icon: 'newspaper-outline',
    isInTabBar: true,
    detailPaths: { Article: ':articleId' },
  },
  {
    id: 'services',
    title: 'Services',
    icon: 'boat-outline',
    detailPaths: { RouteDetail: ':routeId' },
  },
  {
    id: 'tariffs',
    title: 'Tariffs',
    icon: 'receipt-outline',
    detailPaths: { TariffList: 'charges/:kind', ExchangeRate: 'exchange-rate' },
  },
  {
    id: 'offices',
    title: 'Offices',
    icon: 'business-outline',
    detailPaths: { OfficeDetail: ':officeId' },
  },
  { id: 'settings', title: 'Settings', icon: 'settings-outline' },
];

/** Every area's stack registers all of these, so that Back returns to the screen that opened one. */
export const DETAIL_SCREEN_NAMES = AREAS.flatMap(({ detailPaths = {} }) =>
  Object.keys(detailPaths),
);
