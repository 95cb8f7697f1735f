import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { AREAS } from './areas';
import type { ScreenName, ScreenParams } from './screenParams';

type OpenScreen = <Name extends ScreenName>(name: Name, params?: ScreenParams[Name]) => void;

/** An area's first screen opens in that area. A detail screen opens on top of the current one. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const isCurrentAreaRoot = navigation.getState()?.routeNames[0] === name;
      if (isCurrentAreaRoot) return navigation.dispatch(StackActions.popTo(name, params));

      const area = AREAS.find(({ title }) => title === name);
      navigation.dispatch(
        area
          ? CommonActions.navigate(area.id, { screen: name, params, pop: true })
          : CommonActions.navigate(name, params),
      );
    },
    [navigation],
  );
}
