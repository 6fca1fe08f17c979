import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLLAGE_ASPECT, collageLayout, type Category } from '#contract';
import { colors, radius } from '../../styles/theme';
import { Picture } from './Picture';

type Props = { pieces: readonly { imageUrl: string; category: Category }[]; style?: StyleProp<ViewStyle> };

const percent = (share: number) => `${share * 100}%` as const;

/** An outfit's cut-outs on a 3:4 tile, laid out as they are worn. */
export function Collage({ pieces, style }: Props) {
  const boxes = collageLayout(pieces.map((piece) => piece.category));

  return (
    <View style={[styles.tile, style]}>
      {boxes.map(({ left, top, width, height }, index) => (
        <Picture
          key={index}
          url={pieces[index].imageUrl}
          size="thumb"
          fit="contain"
          style={{
            position: 'absolute',
            left: percent(left),
            top: percent(top),
            width: percent(width),
            height: percent(height),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: COLLAGE_ASPECT,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
