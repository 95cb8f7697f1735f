import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFocusScope } from '../../components/useFocus';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AREAS } from './areas';
import { TABS_ROUTE } from './linking';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const [tabsRoute] = state.routes;
  const activeAreaId = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? AREAS[0]?.id;

  function openArea(areaId: string): void {
    navigation.closeDrawer();
    // In one state change, the browser would record only the closing and drop a history entry.
    requestAnimationFrame(() => navigation.navigate(TABS_ROUTE, { screen: areaId }));
  }

  return (
    <View
      {...useFocusScope(isOpen)}
      role="navigation"
      aria-label="All areas"
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingTop: top, paddingLeft: left }]}
    >
      <ScrollView contentContainerStyle={[styles.menu, { paddingBottom: bottom + SPACING.lg }]}>
        <Row gap="md" style={styles.brand}>
          <Mark size={32} />
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            Fairlead
          </Text>
        </Row>
        {AREAS.map(({ id, title, icon }) => {
          const isActive = id === activeAreaId;
          return (
            <Touchable
              key={id}
              aria-current={isActive ? 'page' : undefined}
              accessibilityState={{ selected: isActive }}
              onPress={() => openArea(id)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon name={icon} color={isActive ? 'onAccent' : 'muted'} />
              <Text variant="input" weight="medium" color={isActive ? 'onAccent' : 'text'}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  drawer: { flex: 1 },
  menu: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  brand: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  activeItem: { backgroundColor: theme.accent },
}));
