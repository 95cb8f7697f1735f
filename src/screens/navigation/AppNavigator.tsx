import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AREAS, DETAIL_SCREEN_NAMES, type Area } from './areas';
import { DrawerMenu } from './DrawerMenu';
import { TABS_ROUTE } from './linking';
import { RoutedScreen, usePreloadedScreens } from './RoutedScreen';
import { TabBar } from './TabBar';

const DRAWER_WIDTH = 272;

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function AreaStack({ area }: { area: Area }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, title: area.title }}>
      {[area.title, ...DETAIL_SCREEN_NAMES].map((name) => (
        <Stack.Screen key={name} name={name} component={RoutedScreen} />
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
