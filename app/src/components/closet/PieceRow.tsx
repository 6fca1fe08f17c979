import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { OutfitPiece } from '#contract';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

type Props = { piece: OutfitPiece; detail?: string };

/** A closet item in a list, which opens it. */
export function PieceRow({ piece, detail }: Props) {
  const navigation = useNavigation();
  const { pieceName } = useWardrobeNames();

  return (
    <Touchable onPress={() => navigation.navigate('Item', { id: piece.itemId })} style={styles.row}>
      <View style={styles.tile}>
        <Picture url={piece.imageUrl} size="thumb" fit="contain" style={styles.fill} />
      </View>
      <View style={styles.fill}>
        <AppText variant="label">{pieceName(piece)}</AppText>
        {detail !== undefined && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: 64, height: 64, padding: space.xs, borderRadius: radius.md, backgroundColor: colors.tile },
  fill: { flex: 1 },
});
