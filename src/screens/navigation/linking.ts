import type { LinkingOptions, ParamListBase, PathConfig } from '@react-navigation/native';
import { AREAS, type Area } from './areas';

const APP_SCHEME_PREFIX = 'fairlead://';
/** The drawer's only route, which holds the tab navigator. */
export const TABS_ROUTE = 'tabs';

function createAreaPathConfig({ id, title, detailPaths }: Area): PathConfig<ParamListBase> {
  return {
    path: id,
    // A link to a detail screen gets the area's first screen behind it, so Back always works.
    initialRouteName: title,
    screens: { [title]: '', ...detailPaths },
  };
}

export function createLinkingOptions(apiUrl: string): LinkingOptions<ParamListBase> {
  const screens = Object.fromEntries(AREAS.map((area) => [area.id, createAreaPathConfig(area)]));
  return {
    prefixes: [APP_SCHEME_PREFIX, new URL(apiUrl).origin],
    config: { screens: { [TABS_ROUTE]: { screens } } } as LinkingOptions<ParamListBase>['config'],
  };
}
