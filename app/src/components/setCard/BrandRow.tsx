import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BrandTally } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { tally: BrandTally; mostPieces: number };

/** The row is also a bar, as long as the brand's share of the favourite's pieces. */
export function BrandRow({ tally: { brand, pieces }, mostPieces }: Props) {
  const { t } = useTranslation('setCard');

  return (
    <View accessible style={styles.row}>
      <View style={[styles.bar, { width: `${(100 * pieces) / mostPieces}%` }]} />
      <AppText variant="strong" numberOfLines={2} style={styles.brand}>
        {brand}
      </AppText>
      <AppText variant="small" color="muted" style={styles.pieces}>
        {t('brands.pieces', { count: pieces })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accentSoft },
  brand: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  pieces: { paddingRight: space.lg },
});
