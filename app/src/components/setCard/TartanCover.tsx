import { StyleSheet, View } from 'react-native';
import { CARD_PICTURE_ASPECTS, COLOR_SWATCHES, type Color } from '#contract';
import { colors } from '../../styles/theme';

// Make up the number for a closet with fewer colours than these.
const HOUSE_COLORS = [colors.accent, colors.page, colors.muted, '#E3A587'];

/** One repeat of the check. `rank` is a colour's place in the closet, so the commonest gets the most thread. */
const SETT = [
  { rank: 0, threads: 22 },
  { rank: 3, threads: 2 },
  { rank: 0, threads: 22 },
  { rank: 1, threads: 9 },
  { rank: 2, threads: 9 },
  { rank: 4, threads: 3 },
  { rank: 2, threads: 9 },
  { rank: 1, threads: 9 },
];
const STRIPES = [...SETT, ...SETT, ...SETT, ...SETT];

// The cloth is a square laid on the bias, wide enough to reach the cover's corners.
const CLOTH_SIDE = 1.2;

/** The cover of a card that has none: a tartan woven from the colours of the member's closet. */
export function TartanCover({ palette }: { palette: Color[] }) {
  const own: string[] = palette.map((name) => COLOR_SWATCHES[name]);
  const yarns = [...own, ...HOUSE_COLORS.slice(own.length)];
  const stripes = STRIPES.map(({ rank, threads }, index) => (
    <View key={index} style={{ flex: threads, margin: -0.25, backgroundColor: yarns[rank % yarns.length] }} />
  ));

  return (
    <View testID="tartan-cover" style={styles.cover}>
      <View style={styles.cloth}>
        <View style={styles.warp}>{stripes}</View>
        <View needsOffscreenAlphaCompositing style={styles.weft}>
          {stripes}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, overflow: 'hidden' },
  cloth: {
    position: 'absolute',
    width: `${100 * CLOTH_SIDE}%`,
    aspectRatio: 1,
    left: `${50 * (1 - CLOTH_SIDE)}%`,
    top: `${50 * (1 - CLOTH_SIDE * CARD_PICTURE_ASPECTS.cover)}%`,
    transform: [{ rotate: '45deg' }],
  },
  warp: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  weft: { ...StyleSheet.absoluteFill, opacity: 0.5 },
});
