import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DELETE_THRESHOLD, DeleteUnderlay, type SwipeToDeleteProps } from './DeleteUnderlay';

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        rightThreshold={DELETE_THRESHOLD}
        renderRightActions={() => <DeleteUnderlay />}
        onSwipeableOpen={onDelete}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 0 } });
