import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Category, TryOn, TryOnPiece } from '#contract';
import { useItems } from '../../hooks/useItems';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Picture } from '../common/Picture';

type Props = { tryOn: TryOn };

/** Which part to cut out again, should the photo show a dressed person. */
const TAKE_OF: Partial<Record<Category, 'top' | 'bottom'>> = {
  tops: 'top',
  outerwear: 'top',
  bottoms: 'bottom',
};

export function WornPieces({ tryOn: { pieces, garmentSource, garmentRef } }: Props) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { pieceName } = useWardrobeNames();
  const { items } = useItems();

  function renderPiece(piece: TryOnPiece) {
    const isOwned =
      piece.itemId !== null ||
      items.some((item) => item.originalUrl === garmentRef && item.category === piece.category);
    const canAdd = garmentSource === 'photo' && !isOwned;
    const note = piece.skipped
      ? t(`look.skipped.${piece.skipped}`)
      : t(isOwned ? 'look.inCloset' : 'look.notInCloset');
    return (
      <View key={piece.imageUrl} style={[styles.piece, pieces.length === 1 && styles.alone]}>
        <View style={styles.thumb}>
          <Picture url={piece.imageUrl} size="thumb" fit="contain" style={styles.cutout} />
        </View>
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE.box}>
            {pieceName(piece)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE.box}>
            {note}
          </AppText>
        </View>
        {canAdd && (
          <Button
            small
            variant="soft"
            icon="add"
            label={t('look.closet')}
            spokenLabel={t('look.addToCloset')}
            onPress={() =>
              navigation.navigate('NewItem', { picture: garmentRef, take: TAKE_OF[piece.category] })
            }
          />
        )}
      </View>
    );
  }

  if (pieces.length === 1) return <View style={styles.row}>{pieces.map(renderPiece)}</View>;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {pieces.map(renderPiece)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg },
  piece: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  alone: { flex: 1 },
  thumb: { width: 48, height: 48, padding: space.xs, borderRadius: radius.sm, backgroundColor: colors.tile },
  cutout: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1 },
});
