import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

interface DragHandleProps {
  label: string;
  /** The height of the card's title area, to which the handle is aligned. */
  height: number;
  onDragStart?: () => void;
  /** Activation by keyboard or screen reader. */
  onActivate: () => void;
}

/** The drag surface covers the button, so touches drag and only assistive input activates. */
export function DragHandle({
  label,
  height,
  onDragStart,
  onActivate,
}: DragHandleProps): ReactElement {
  return (
    <View style={[styles.handle, { height }]}>
      <Touchable
        aria-label={label}
        onPress={onActivate}
        onAccessibilityTap={onActivate}
        style={styles.button}
      >
        <Icon name="reorder-two-outline" size={22} color="muted" />
      </Touchable>
      {onDragStart && (
        <View
          aria-hidden
          testID="drag-surface"
          onStartShouldSetResponder={() => true}
          onResponderGrant={onDragStart}
          onResponderTerminationRequest={() => false}
          style={styles.dragSurface}
        />
      )}
    </View>
  );
}

const WEB_DRAG_STYLE = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, right: 0, width: TOUCH_TARGET_SIZE },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  dragSurface: {
    ...StyleSheet.absoluteFill,
    ...(Platform.select({ web: WEB_DRAG_STYLE }) as ViewStyle),
  },
});
