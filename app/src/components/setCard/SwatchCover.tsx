import { StyleSheet, View } from 'react-native';
import { COLOR_SWATCHES, type Color } from '#contract';
import { colors, radius } from '../../styles/theme';

// Fills up a closet that has fewer colours than these.
const HOUSE_COLORS = [colors.accent, '#E3A587', '#A9B79A'];

/** `rank` is the colour's place in the closet, so the commonest hangs most often. `drop` is the length. */
const RAIL = [
  { rank: 1, width: 3, drop: 52 },
  { rank: 0, width: 4, drop: 44 },
  { rank: 2, width: 3, drop: 70 },
  { rank: 0, width: 5, drop: 88 },
  { rank: 3, width: 3, drop: 62 },
  { rank: 1, width: 4, drop: 80 },
  { rank: 4, width: 3, drop: 55 },
  { rank: 0, width: 4, drop: 66 },
];

/** The cover of a card that has none: lengths of cloth on a rail, in the colours of the member's closet. */
export function SwatchCover({ palette }: { palette: Color[] }) {
  const own: string[] = palette.map((name) => COLOR_SWATCHES[name]);
  const swatches = [...own, ...HOUSE_COLORS.slice(own.length)];

  return (
    <View testID="swatch-cover" style={styles.wall}>
      {RAIL.map(({ rank, width, drop }, index) => (
        <View
          key={index}
          style={[
            styles.cloth,
            { flex: width, height: `${drop}%`, backgroundColor: swatches[rank % swatches.length] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, flexDirection: 'row', backgroundColor: colors.accentSoft },
  cloth: {
    marginHorizontal: -3,
    opacity: 0.88,
    borderBottomLeftRadius: radius.round,
    borderBottomRightRadius: radius.round,
  },
});
