import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STARS } from '#contract';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { formatAverage, type Votes } from '../../utils/roomVotes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Without `onRate` only the average shows. */
type Props = { votes: Votes; onRate?: (stars: number) => void };

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function StarRating({ votes: { myStars, average, ratingCount }, onRate }: Props) {
  const { t, i18n } = useTranslation('rooms');

  return (
    <View style={styles.rating}>
      {onRate && (
        <View role="radiogroup" style={styles.stars}>
          {STARS.map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-checked={stars === myStars}
              aria-label={t('votes.stars', { count: stars })}
              onPress={() => onRate(stars)}
              style={styles.star}
            >
              <Icon name={stars <= myStars ? 'star' : 'star-border'} size={32} />
            </Touchable>
          ))}
        </View>
      )}
      <AppText variant="small" color="muted">
        {average === null
          ? t('votes.unrated')
          : t('votes.average', { average: formatAverage(average, i18n.language), count: ratingCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center' },
  stars: { flexDirection: 'row', gap: space.xs },
  star: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
