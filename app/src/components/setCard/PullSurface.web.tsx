import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { CardScroll } from '../../hooks/useCardScroll';

/** A browser cancels a gesture's pointer as soon as it might scroll, but goes on reporting touches. */
export function PullSurface({ scroll, children }: PropsWithChildren<{ scroll: CardScroll }>) {
  const startY = useRef<number>(null);

  function handleStart({ nativeEvent }: GestureResponderEvent) {
    startY.current = scroll.offset.get() <= 0 ? nativeEvent.touches[0].pageY : null;
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    // Safari bounces by itself, which already stretches the cover.
    if (startY.current === null) return;
    scroll.drag(scroll.offset.get() === 0 ? nativeEvent.touches[0].pageY - startY.current : 0);
  }

  return (
    <View
      onTouchStart={handleStart}
      onTouchMove={handleMove}
      onTouchEnd={scroll.release}
      onTouchCancel={scroll.release}
      style={styles.surface}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
