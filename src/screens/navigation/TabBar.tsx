import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AREAS } from './areas';

const TAB_AREAS = AREAS.filter(({ isInTabBar }) => isInTabBar);
/** React Native maps no iOS trait to "tablist". VoiceOver needs "tabbar" to announce tabs. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeAreaId = state.routes[state.index]?.name;
  const isDrawerOpen = useDrawerStatus() === 'open';

  function handleTabPress(areaId: string): void {
    // The active area's stack listens to this event and returns to its first screen.
    const target = state.routes.find(({ name }) => name === areaId)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (areaId !== activeAreaId) navigation.navigate(areaId);
  }

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {TAB_AREAS.map(({ id, title, icon }) => {
          const isActive = id === activeAreaId;
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isActive}
              tabIndex={isDrawerOpen ? -1 : 0}
              onPress={() => handleTabPress(id)}
              style={styles.tab}
            >
              <View style={[styles.iconFrame, isActive && styles.activeIconFrame]}>
                <Icon name={icon} color={isActive ? 'onAccent' : 'muted'} />
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                color={isActive ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.card,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.xs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  iconFrame: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  activeIconFrame: { backgroundColor: theme.accent },
}));
