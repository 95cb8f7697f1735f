import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AREAS } from './areas';
import { TABS_ROUTE } from './linking';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const [tabsRoute] = state.routes;
  const activeAreaId = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? AREAS[0]?.id;

  function openArea(areaId: string): void {
    navigation.navigate(TABS_ROUTE, { screen: areaId });
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      role="navigation"
      aria-label="All areas"
      aria-hidden={!isOpen}
      contentContainerStyle={[styles.menu, { paddingTop: top, paddingBottom: bottom + SPACING.lg }]}
    >
      <Row gap="md" style={styles.brand}>
        <Mark size={36} />
        <Text variant="display">Fairlead</Text>
      </Row>
      {AREAS.map(({ id, title, icon }) => {
        const isActive = id === activeAreaId;
        return (
          <Touchable
            key={id}
            aria-current={isActive ? 'page' : undefined}
            tabIndex={isOpen ? 0 : -1}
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
  );
}

const useStyles = createStylesHook((theme) => ({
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
