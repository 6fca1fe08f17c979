import { useState } from 'react';
import {
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../services/haptics';

export const REFRESH_STRETCH = 64;
const LONGEST_PULL = 220;
const SNAP_BACK = { damping: 26, stiffness: 260, mass: 1, overshootClamping: true };

/**
 * How far the card is scrolled, and how far it is pulled past its top. iOS bounces by itself, with a negative
 * offset. Elsewhere lists stop at the top, so `PullSurface` reports the finger and `pull` moves the list.
 */
export function useCardScroll(refresh: () => Promise<unknown>) {
  const offset = useSharedValue(0);
  const pull = useSharedValue(0);
  const stretch = useDerivedValue(() => Math.max(-offset.get(), 0) + pull.get());
  const [isRefreshing, setRefreshing] = useState(false);

  function startRefresh() {
    haptics.tap();
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  function drag(distance: number) {
    'worklet';
    // Gives less the further it goes.
    const travel = Math.max(distance, 0);
    pull.set((LONGEST_PULL * travel) / (LONGEST_PULL + travel));
  }

  function release() {
    'worklet';
    if (Math.max(-offset.get(), pull.get()) >= REFRESH_STRETCH) scheduleOnRN(startRefresh);
    pull.set(withSpring(0, SNAP_BACK));
  }

  const onScroll = useAnimatedScrollHandler({
    onScroll: ({ contentOffset }) => offset.set(contentOffset.y),
    onEndDrag: release,
  });

  return { offset, pull, stretch, isRefreshing, onScroll, drag, release };
}

export type CardScroll = ReturnType<typeof useCardScroll>;
