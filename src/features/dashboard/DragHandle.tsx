import { useRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MAX_TAP_DISTANCE = 4;

interface DragHandleProps {
  label: string;
  /** The height of the card's title area, to which the handle is aligned. */
  height: number;
  onDragStart?: () => void;
  onPress: () => void;
}

/** A separate surface takes the touches, since `onPressIn` also fires on a key press. */
export function DragHandle({ label, height, onDragStart, onPress }: DragHandleProps): ReactElement {
  const touchStartY = useRef(0);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    touchStartY.current = nativeEvent.pageY;
    onDragStart?.();
  }

  function handleRelease(event: GestureResponderEvent): void {
    if (Math.abs(event.nativeEvent.pageY - touchStartY.current) > MAX_TAP_DISTANCE) return;
    // A browser would follow the tap with a click on whatever `onPress` opens.
    event.preventDefault();
    onPress();
  }

  return (
    <View style={[styles.handle, { height }]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        onAccessibilityTap={onPress}
        style={styles.button}
      >
        <Icon name="reorder-two-outline" size={22} color="muted" />
      </Touchable>
      {onDragStart && (
        <View
          aria-hidden
          testID="drag-surface"
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleGrant}
          onResponderRelease={handleRelease}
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
