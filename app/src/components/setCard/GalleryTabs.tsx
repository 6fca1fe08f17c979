import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GALLERIES, type Gallery } from '#contract';
import { haptics } from '../../services/haptics';
import { colors, radius, space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Props = { current: Gallery; onSelect: (gallery: Gallery) => void; hidden?: boolean };

/** All three always fit the width: a long name wraps, where a row of pills would scroll one out of sight. */
export function GalleryTabs({ current, onSelect, hidden }: Props) {
  const { t } = useTranslation('setCard');

  function handleSelect(gallery: Gallery) {
    haptics.select();
    onSelect(gallery);
  }

  return (
    <View role="tablist" aria-hidden={hidden} style={styles.tabs}>
      {GALLERIES.map((gallery) => (
        <Touchable
          key={gallery}
          role="tab"
          aria-selected={gallery === current}
          onPress={() => handleSelect(gallery)}
          style={[styles.tab, gallery === current && styles.current]}
        >
          <AppText
            variant="label"
            color={gallery === current ? 'ink' : 'muted'}
            centered
            maxFontSizeMultiplier={TEXT_SCALE.bar}
            style={styles.name}
          >
            {t(`gallery.name.${gallery}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.page,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  current: { backgroundColor: colors.accent },
  name: { fontSize: 13, lineHeight: 16 },
});
