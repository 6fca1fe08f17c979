import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { formatAverage, type Votes } from '../../utils/roomVotes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ReactionIcon } from './ReactionIcon';

type Props = { votes: Votes };

const ICON_SIZE = 13;

export function VoteBadges({ votes: { tallies, average, ratingCount } }: Props) {
  const { t, i18n } = useTranslation('rooms');
  const stars = average === null ? null : formatAverage(average, i18n.language);

  return (
    <View style={styles.badges}>
      {tallies
        .filter(({ total }) => total > 0)
        .map(({ kind, total }) => (
          <View
            key={kind}
            accessible
            role="img"
            aria-label={t('votes.tally', { kind: t(`votes.kinds.${kind}`), total })}
            style={styles.badge}
          >
            <ReactionIcon kind={kind} size={ICON_SIZE} />
            <AppText variant="caption">{total}</AppText>
          </View>
        ))}
      {stars && (
        <View
          accessible
          role="img"
          aria-label={t('votes.average', { average: stars, count: ratingCount })}
          style={styles.badge}
        >
          <Icon name="star" size={ICON_SIZE} />
          <AppText variant="caption">{stars}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 2,
    pointerEvents: 'none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
});
