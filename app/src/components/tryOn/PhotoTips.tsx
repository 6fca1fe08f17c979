import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Tip } from './Tip';

const TIPS = { flat: 'checkroom', contrast: 'contrast', shop: 'storefront', worn: 'person' } as const;

export function PhotoTips() {
  const { t } = useTranslation('tryOn');
  const [isOpen, setOpen] = useState(false);

  return (
    <View style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.handle}>
        <Icon name="info" size={20} color="muted" />
        <AppText variant="small" color="muted" style={styles.title}>
          {t('tips.title')}
        </AppText>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} color="muted" />
      </Touchable>
      {isOpen && (
        <Animated.View entering={FadeIn.duration(200)} style={styles.tips}>
          {(Object.keys(TIPS) as (keyof typeof TIPS)[]).map((tip) => (
            <Tip key={tip} icon={TIPS[tip]} text={t(`tips.${tip}`)} />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, backgroundColor: colors.tile },
  handle: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  title: { flex: 1 },
  tips: { gap: space.sm, padding: space.md, paddingTop: 0 },
});
