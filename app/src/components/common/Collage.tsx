import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Category } from '#contract';
import { colors, PORTRAIT, radius } from '../../styles/theme';
import { Picture } from './Picture';

type Piece = { imageUrl: string; category: Category };
type Props = { pieces: readonly Piece[]; style?: StyleProp<ViewStyle> };

const HEIGHT_SHARE: Record<Category, number> = {
  outerwear: 4,
  tops: 4,
  dresses: 8,
  bottoms: 5,
  accessories: 2,
  shoes: 2,
};
const MOST_PER_COLUMN = 4;

function arrange(pieces: readonly Piece[]): Piece[][] {
  const of = (...categories: Category[]) =>
    categories.flatMap((category) => pieces.filter((piece) => piece.category === category));
  const worn = of('tops', 'dresses', 'bottoms');
  const beside = of('outerwear', 'accessories', 'shoes');
  const all = of('outerwear', 'tops', 'dresses', 'bottoms', 'accessories', 'shoes');

  if (all.length <= 2) return [all];
  const half = Math.ceil(all.length / 2);
  const isBalanced = [worn, beside].every((column) => column.length > 0 && column.length <= MOST_PER_COLUMN);
  return isBalanced ? [worn, beside] : [all.slice(0, half), all.slice(half)];
}

/** An outfit's cut-outs on a 3:4 tile, laid out as they are worn. */
export function Collage({ pieces, style }: Props) {
  return (
    <View style={[styles.tile, style]}>
      <View style={styles.columns}>
        {arrange(pieces).map((column, index) => (
          <View key={index} style={[styles.column, { flex: index === 0 ? 3 : 2 }]}>
            {column.map(({ imageUrl, category }, place) => (
              <Picture
                key={place}
                url={imageUrl}
                size="thumb"
                fit="contain"
                style={{ flex: HEIGHT_SHARE[category] }}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: PORTRAIT, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  columns: {
    position: 'absolute',
    top: '6%',
    bottom: '6%',
    left: '7%',
    right: '7%',
    flexDirection: 'row',
    gap: 4,
  },
  column: { gap: 2 },
});
