import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, NO_FOCUS_RING, RADIUS, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useFocusRestoration } from './useFocus';

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 240;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Stays above the scrolling content and makes the sheet full height: for a filter field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** Modal's own "slide" animation would move the backdrop along with the sheet. */
function useSlideOffset(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [offset]);
  return offset;
}

function OpenSheet({
  title,
  onClose,
  toolbar,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSlideOffset();
  useFocusRestoration();

  // A link or the browser's Back button can change the screen under the modal.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* With `tabIndex`, a browser focuses this view first, and not the hidden Pressable. */}
      <KeyboardAvoidingView tabIndex={-1} behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            toolbar !== undefined && styles.fullHeight,
            { marginTop: insets.top + SPACING.xxl, paddingBottom: insets.bottom },
            { transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast host. */}
      <ToastHost position="top" />
    </Modal>
  );
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const useStyles = createStylesHook((theme) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.backdrop,
    ...NO_FOCUS_RING,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
