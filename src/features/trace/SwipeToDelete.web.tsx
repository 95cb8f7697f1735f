import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Animated, PanResponder, StyleSheet, View, type ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { DELETE_THRESHOLD, DeleteUnderlay, type SwipeToDeleteProps } from './DeleteUnderlay';

const ACTIVATION_DISTANCE = 10;
const ANIMATION_CONFIG = { duration: 180, useNativeDriver: false };

/** Uses PanResponder, which keeps gesture-handler and reanimated out of the Trace chunk. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [phase, setPhase] = useState<'idle' | 'swiping' | 'dismissed'>('idle');
  const [translateX] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() => {
    const animateTo = (toValue: number, endPhase: typeof phase): void =>
      Animated.timing(translateX, { ...ANIMATION_CONFIG, toValue }).start(() => setPhase(endPhase));
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        -dx > Math.max(ACTIVATION_DISTANCE, Math.abs(dy)),
      onPanResponderGrant: () => setPhase('swiping'),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(Math.min(0, dx)),
      onPanResponderRelease: (_event, { dx }) => {
        if (-dx < DELETE_THRESHOLD) animateTo(0, 'idle');
        else animateTo(-MAX_CONTENT_WIDTH, 'dismissed');
      },
      onPanResponderTerminate: () => animateTo(0, 'idle'),
    });
  });

  const handleDismissal = useEffectEvent(onDelete);
  useEffect(() => {
    if (phase === 'dismissed') handleDismissal();
  }, [phase]);

  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <DeleteUnderlay />
      </View>
      <Animated.View {...panHandlers} style={{ transform: [{ translateX }] }}>
        {children}
        {/* Releasing the mouse over the row would otherwise click it. */}
        {phase !== 'idle' && <View style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' } as ViewStyle,
});
