import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Gallery } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

type Props = { gallery: Gallery; /** Left out for a visitor. */ onPost?: () => void };

/** Low enough to show whole under the header on a small phone. */
export function EmptyGallery({ gallery, onPost }: Props) {
  const { t } = useTranslation('setCard');

  if (!onPost) {
    return (
      <View style={styles.nothing}>
        <Icon name="photo-library" size={28} color="faint" />
        <AppText variant="small" color="muted" centered>
          {t('gallery.empty')}
        </AppText>
      </View>
    );
  }

  return (
    <Touchable onPress={onPost} style={styles.invitation}>
      <IconDisc icon="add" fill="accent" />
      <View style={styles.words}>
        <AppText variant="strong">{t(`gallery.first.${gallery}`)}</AppText>
        <AppText variant="small" color="muted">
          {t(`gallery.hint.${gallery}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nothing: { alignItems: 'center', gap: space.sm, padding: space.xxl },
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.xs,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1, gap: 2 },
});
