import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { AREAS, listScreenNames } from './areas';
import { TABS_ROUTE } from './linking';
import type { ScreenName, ScreenParams } from './screenParams';

type OpenScreen = <Name extends ScreenName>(name: Name, params?: ScreenParams[Name]) => void;

/** Opens a screen in the current area if that has it, so that Back returns here; else in its own. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const screenIndex = navigation.getState()?.routeNames.indexOf(name) ?? -1;
      if (screenIndex === 0) return navigation.dispatch(StackActions.popTo(name, params));
      if (screenIndex > 0) return navigation.dispatch(CommonActions.navigate(name, params));

      const area = AREAS.find((candidate) => listScreenNames(candidate).includes(name));
      const screenParams = { screen: name, params, initial: false, pop: true };
      navigation.dispatch(
        CommonActions.navigate(TABS_ROUTE, { screen: area?.id, params: screenParams }),
      );
    },
    [navigation],
  );
}
