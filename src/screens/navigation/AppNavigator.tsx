import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AREAS, type Area } from './areas';
import { DrawerMenu } from './DrawerMenu';
import { TABS_ROUTE } from './linking';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const DRAWER_WIDTH = 272;
const PRELOAD_DELAY_MS = 500;

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function AreaStack({ area }: { area: Area }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, title: area.title }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {area.screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component as () => ReactElement} />
      ))}
    </Stack.Navigator>
  );
}

/** Every area is a tab route, so each keeps its own stack; the bar shows five of them. */
function AreaTabs(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {AREAS.map((area) => (
        <Tabs.Screen key={area.id} name={area.id}>
          {() => <AreaStack area={area} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** The PWA fetches the other screens once the first is drawn, so that they open without a wait. */
function usePreloadedScreens(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const screens = AREAS.flatMap((area) => area.screens);
    const preloadScreens = (): void =>
      void Promise.allSettled(screens.map(async ({ preload }) => preload?.()));
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

export function AppNavigator(): ReactElement {
  usePreloadedScreens();
  return (
    <Drawer.Navigator
      drawerContent={(drawerProps) => <DrawerMenu {...drawerProps} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH },
        // The screen's edge belongs to the system's back gesture. A swipe still closes the drawer.
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name={TABS_ROUTE} component={AreaTabs} />
    </Drawer.Navigator>
  );
}
