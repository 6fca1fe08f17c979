import { StyleSheet, View } from 'react-native';
import { colors, PORTRAIT, radius, space } from '../../styles/theme';

/** A row of the grid with no pictures in it. */
export function BlankTiles() {
  return (
    <View style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  tile: {
    flex: 1,
    aspectRatio: PORTRAIT,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
