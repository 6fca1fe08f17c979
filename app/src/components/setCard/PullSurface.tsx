import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { CardScroll } from '../../hooks/useCardScroll';

// Less than the distance at which Android's list would take the touch for itself.
const DECIDING_DISTANCE = 5;

/** Hands `scroll` a downward drag that starts at the top of the list. */
export function PullSurface({ scroll, children }: PropsWithChildren<{ scroll: CardScroll }>) {
  const { offset, drag, release } = scroll;
  const startY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('card-pull')
    .enabled(Platform.OS === 'android')
    .manualActivation(true)
    .onTouchesDown(({ allTouches }) => startY.set(allTouches[0].absoluteY))
    .onTouchesMove(({ allTouches }, state) => {
      const moved = allTouches[0].absoluteY - startY.get();
      if (offset.get() > 0 || moved < -DECIDING_DISTANCE) state.fail();
      else if (moved > DECIDING_DISTANCE) state.activate();
    })
    .onUpdate(({ translationY }) => drag(translationY))
    .onEnd(release);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
