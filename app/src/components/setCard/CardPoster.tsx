import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_COUNT, type Post, type SetCard } from '#contract';
import { colors, fonts, PORTRAIT, radius, space } from '../../styles/theme';
import { AiMark } from '../common/AiMark';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Cover } from './Cover';
import { PostThumb } from './PostThumb';
import { STAT_NAMES } from './StatsPanel';

type Props = { card: SetCard; looks: Post[]; ref: Ref<View> };

export const POSTER_WIDTH = 270;
const COVER_HEIGHT = 150;
const WORDS_HEIGHT = 102;
const LOOK_WIDTH = (POSTER_WIDTH - 2 * space.md - (HIGHLIGHT_COUNT - 1) * 6) / HIGHLIGHT_COUNT;

export const posterHeight = (looks: Post[]): number =>
  COVER_HEIGHT + WORDS_HEIGHT + (looks.length > 0 ? LOOK_WIDTH / PORTRAIT + space.md : 0);

// It is a picture, the same on every phone.
const FIXED = { allowFontScaling: false, numberOfLines: 1 };

/** The card as it is shared: cover, name, stats and best looks. */
export function CardPoster({ card, looks, ref }: Props) {
  const { t, i18n } = useTranslation('setCard');
  const { user, stats } = card;

  return (
    <View ref={ref} collapsable={false} style={[styles.poster, { height: posterHeight(looks) }]}>
      <View style={styles.cover}>
        <Cover card={card} transition={0} />
        {card.showsTryOn && <AiMark style={styles.coverMark} />}
      </View>
      <View style={styles.words}>
        <View style={styles.who}>
          <View style={styles.ring}>
            <Avatar member={user} size={60} />
          </View>
          <View style={styles.names}>
            <AppText {...FIXED} variant="strong">
              {user.displayName}
            </AppText>
            <AppText {...FIXED} variant="caption" color="muted">
              @{user.handle}
            </AppText>
          </View>
        </View>
        <View style={styles.stats}>
          {STAT_NAMES.map((name) => (
            <View key={name} style={styles.stat}>
              <AppText {...FIXED} variant="label" style={styles.amount}>
                {stats[name].toLocaleString(i18n.language)}
              </AppText>
              <AppText {...FIXED} variant="caption" color="muted" style={styles.tiny}>
                {t(`stats.${name}`, { count: stats[name] })}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.looks}>
        {looks.map((look) => (
          <View key={look.id} style={styles.look}>
            <PostThumb post={look} />
            {look.gallery === 'tryon' && <AiMark />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: POSTER_WIDTH, backgroundColor: colors.page },
  coverMark: { right: 6, bottom: 6 },
  cover: { height: COVER_HEIGHT, overflow: 'hidden' },
  words: { height: WORDS_HEIGHT, paddingHorizontal: space.md, gap: 6 },
  who: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginTop: -22 },
  ring: { marginLeft: -3, padding: 3, borderRadius: radius.round, backgroundColor: colors.page },
  names: { flex: 1 },
  stats: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tile,
  },
  stat: { flex: 1, alignItems: 'center' },
  amount: { fontFamily: fonts.bold, lineHeight: 18 },
  tiny: { fontSize: 10, lineHeight: 13 },
  looks: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  look: {
    width: LOOK_WIDTH,
    aspectRatio: PORTRAIT,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tile,
  },
});
