import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setCardPath, type SetCard } from '#contract';
import { PictureWatchContext } from '../../contexts/PictureWatchContext';
import { usePictureWatch } from '../../hooks/usePictureWatch';
import { useHighlights } from '../../hooks/usePosts';
import { showError } from '../../services/notices';
import { captureView } from '../../services/pictureFiles';
import { serverUrl } from '../../services/serverUrl';
import { shareLink, sharePicture } from '../../services/share';
import { colors, radius, space } from '../../styles/theme';
import { Button } from '../common/Button';
import { PicturesMissing } from '../common/PicturesMissing';
import { CardPoster, POSTER_WIDTH, posterHeight } from './CardPoster';

type Props = { card: SetCard; onShared: () => void };

const PIXELS_PER_POINT = 4;

/** The poster, and the two ways to pass a card on. */
export function ShareCardOptions({ card, onShared }: Props) {
  const { t } = useTranslation(['setCard', 'tryOn']);
  const { handle } = card.user;
  const { items: looks, query } = useHighlights(handle);
  const poster = useRef<View>(null);

  const watch = usePictureWatch();

  const picture = useMutation({
    mutationFn: async (view: View) => {
      const size = { width: POSTER_WIDTH * PIXELS_PER_POINT, height: posterHeight(looks) * PIXELS_PER_POINT };
      return sharePicture(await captureView(view, size), `setcard-${handle}`);
    },
    onSuccess: (outcome) => outcome !== 'cancelled' && onShared(),
  });

  const handleLink = () =>
    shareLink(serverUrl + setCardPath(handle), t('share.message')).then(
      (outcome) => outcome !== 'cancelled' && onShared(),
      showError,
    );

  return (
    <>
      <View style={styles.frame}>
        <PictureWatchContext key={watch.attempt} value={watch.report}>
          <CardPoster ref={poster} card={card} looks={looks} />
        </PictureWatchContext>
      </View>
      <View style={styles.buttons}>
        {watch.hasFailed && <PicturesMissing onRetry={watch.retry} />}
        <Button
          icon="ios-share"
          label={t('tryOn:share.picture')}
          disabled={watch.hasFailed}
          loading={query.isLoading || watch.isLoading || picture.isPending}
          onPress={() => poster.current && picture.mutate(poster.current)}
        />
        <Button icon="link" variant="secondary" label={t('share.link')} onPress={() => void handleLink()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  buttons: { gap: space.sm },
});
