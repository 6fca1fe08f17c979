import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PostPiece } from '#contract';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';

export function PostPieces({ pieces }: { pieces: PostPiece[] }) {
  const { t } = useTranslation('setCard');
  const { kindName } = useWardrobeNames();
  if (pieces.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="strong" role="heading">
        {t('post.pieces')}
      </AppText>
      <View role="list" style={styles.pieces}>
        {pieces.map(({ imageUrl, category, type, brand }, position) => (
          <View key={position} role="listitem" accessible style={styles.piece}>
            <View style={styles.tile}>
              <Picture url={imageUrl} size="thumb" fit="contain" style={styles.cutout} />
            </View>
            <AppText variant="label" numberOfLines={2}>
              {kindName({ category, type })}
            </AppText>
            {brand !== null && (
              <AppText variant="caption" color="muted" numberOfLines={2}>
                {brand}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginTop: space.md },
  pieces: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  piece: { width: '33.33%', padding: space.xs },
  tile: {
    aspectRatio: 1,
    marginBottom: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  cutout: { flex: 1 },
});
