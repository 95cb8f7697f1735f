import {
  findFocusedRoute,
  getActionFromState,
  StackActions,
  type LinkingOptions,
  type ParamListBase,
  type PathConfig,
} from '@react-navigation/native';
import { AREAS, DETAIL_SCREEN_NAMES, type Area } from './areas';

const APP_SCHEME_PREFIX = 'fairlead://';
/** The drawer's only route, which holds the tab navigator. */
export const TABS_ROUTE = 'tabs';

/** An article is /news/7 in its own area, and /schedule/news/7 on top of the Schedule stack. */
function createAreaPathConfig(area: Area): PathConfig<ParamListBase> {
  const detailEntries = AREAS.flatMap(({ id, detailPaths = {} }) =>
    Object.entries(detailPaths).map(([name, path]): [string, string] => [
      name,
      id === area.id ? path : `${id}/${path}`,
    ]),
  );
  return {
    path: area.id,
    // A link that starts the app gets the area's first screen behind it, so Back always works.
    initialRouteName: area.title,
    screens: { [area.title]: '', ...Object.fromEntries(detailEntries) },
  };
}

/** In a running app, a link or notification opens its detail screen on top of the current one. */
const getLinkAction: typeof getActionFromState = (state, config) => {
  const route = findFocusedRoute(state);
  if (!route || !DETAIL_SCREEN_NAMES.includes(route.name)) return getActionFromState(state, config);
  // Without `target: undefined`, React Navigation sends the action to the root navigator.
  const action = { ...StackActions.push(route.name, route.params), target: undefined };
  return action as unknown as ReturnType<typeof getActionFromState>;
};

export function createLinkingOptions(apiUrl: string): LinkingOptions<ParamListBase> {
  const screens = Object.fromEntries(AREAS.map((area) => [area.id, createAreaPathConfig(area)]));
  return {
    prefixes: [APP_SCHEME_PREFIX, new URL(apiUrl).origin],
    config: { screens: { [TABS_ROUTE]: { screens } } } as LinkingOptions<ParamListBase>['config'],
    getActionFromState: getLinkAction,
  };
}
