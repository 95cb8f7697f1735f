import { useDrawerStatus } from '@react-navigation/drawer';
import {
  DrawerActions,
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useFocusScope } from '../../components/useFocus';
import { ThemeSwitch } from '../../features/preferences/ThemeSwitch';
import { MAX_CONTENT_WIDTH, NO_FOCUS_RING, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface ScreenProps {
  title: string;
  /** `IconButton`s for the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The first screen of an area has the menu, mark and theme switch; any other has a back button. */
export function Screen({ title, actions, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const isAreaRoot = useNavigationState(({ routes }) => routes[0]?.key === routeKey);
  const isDrawerClosed = useDrawerStatus() === 'closed';
  const focusScopeProps = useFocusScope(useIsFocused() && isDrawerClosed);

  return (
    <View {...focusScopeProps} style={styles.body}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, and iOS never has. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <View role="banner" style={styles.header}>
          {isAreaRoot ? (
            <View style={styles.brand}>
              <IconButton
                icon="menu"
                label="Open menu"
                onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
              />
              <Mark size={32} />
            </View>
          ) : (
            <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          )}
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
          {isAreaRoot && <ThemeSwitch />}
        </View>
        <View role="main" style={styles.body}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: SPACING.xs },
  title: { flex: 1, marginLeft: SPACING.xs, ...NO_FOCUS_RING },
  body: { flex: 1 },
}));
