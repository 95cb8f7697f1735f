import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Stays above the scrolling content and makes the sheet full height: for a filter field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  toolbar,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            toolbar !== undefined && styles.fullHeight,
            { marginTop: insets.top + SPACING.xxl, paddingBottom: insets.bottom },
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
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}

const useStyles = createStylesHook((theme) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.backdrop,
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
