import { StyleSheet, View } from 'react-native';
import { useCardLayout } from '../../hooks/useCardLayout';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';

/** Marks where the card's buttons will stand on the cover, so that a face can be moved clear of them. */
export function CoverControlsPreview() {
  const { statusBarHeight } = useCardLayout();

  return (
    <View style={[styles.layer, { paddingTop: statusBarHeight + space.sm }]}>
      <View style={styles.bar}>
        <View style={styles.mark} />
        <View style={styles.mark} />
        <View style={[styles.mark, styles.badge]} />
      </View>
      <View style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'none',
  },
  bar: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
    opacity: 0.6,
  },
  badge: { width: 72, height: 32, marginLeft: 'auto' },
});
