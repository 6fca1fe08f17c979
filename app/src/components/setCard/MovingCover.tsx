import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SetCard } from '#contract';
import { useCardLayout } from '../../hooks/useCardLayout';
import { REFRESH_STRETCH, type CardScroll } from '../../hooks/useCardScroll';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Cover } from './Cover';

type Props = { card: SetCard; scroll: CardScroll };

const PARALLAX = 0.5;

/** Lies behind the list. It grows to fill a pull, and slips away more slowly than the page. */
export function MovingCover({ card, scroll: { offset, stretch, isRefreshing } }: Props) {
  const { t } = useTranslation('setCard');
  const { coverHeight, barHeight } = useCardLayout();

  const cover = useAnimatedStyle(() => ({
    opacity: offset.get() > coverHeight ? 0 : 1,
    transform: [
      { translateY: -Math.max(offset.get(), 0) * PARALLAX },
      { scale: 1 + stretch.get() / coverHeight },
    ],
  }));

  const dial = useAnimatedStyle(() => {
    const readiness = isRefreshing ? 1 : Math.min(stretch.get() / REFRESH_STRETCH, 1);
    return { opacity: readiness, transform: [{ scale: readiness }, { rotate: `${readiness * 360}deg` }] };
  });

  return (
    <>
      <Animated.View style={[styles.cover, { height: coverHeight }, cover]}>
        <Cover card={card} />
      </Animated.View>
      <Animated.View style={[styles.dial, { top: barHeight + space.sm }, dial]}>
        {isRefreshing ? (
          <ActivityIndicator aria-label={t('card.refreshing')} color={colors.ink} />
        ) : (
          <Icon name="refresh" size={20} />
        )}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', transformOrigin: 'top' },
  dial: {
    position: 'absolute',
    alignSelf: 'center',
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
