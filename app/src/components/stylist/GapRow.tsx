import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Gap } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { gap: Gap };

export function GapRow({ gap: { types, reason } }: Props) {
  const { t } = useTranslation(['closet', 'wardrobe']);
  const occasions = reason.params.occasions.map((occasion) => t(`wardrobe:occasion.${occasion}`)).join(', ');

  return (
    <View style={styles.row}>
      <AppText variant="label">{types.map((type) => t(`wardrobe:type.${type}`)).join(' / ')}</AppText>
      <AppText variant="small" color="muted">
        {t(`gaps.reasons.${reason.code}`, { ...reason.params, occasions })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: space.md, borderRadius: radius.md, backgroundColor: colors.tile },
});
