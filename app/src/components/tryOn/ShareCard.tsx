import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { colors, PORTRAIT, radius, space } from '../../styles/theme';
import type { Look, ShareForm } from '../../types/tryOn';
import { frameWithin } from '../../utils/framing';
import { AppText } from '../common/AppText';
import { PhotoTag } from '../common/PhotoTag';
import { Picture } from '../common/Picture';

type Props = {
  look: Look;
  form: ShareForm;

  ref?: Ref<View>;
};

/** Cards are laid out in points, and captured at this many pixels to a point. */
export const CARD_PIXEL_RATIO = 3;

const PANE_HEIGHT = 480;
// Story apps lay their own controls over the top and bottom edges.
const STORY_ROOM = { width: 312, height: 472 };
const MARGIN = space.md;
const MOST_PIECES = 4;

const paneWidth = ({ aspect }: Look) => Math.round(PANE_HEIGHT * Math.min(aspect ?? PORTRAIT, 1));

export function cardSize(look: Look, form: ShareForm) {
  if (form === 'story') return { width: 360, height: 640 };
  if (form === 'photo') return { width: paneWidth(look), height: PANE_HEIGHT };
  return { width: 2 * paneWidth(look) + 3 * MARGIN, height: PANE_HEIGHT + 2 * MARGIN };
}

export function ShareCard({ look, form, ref }: Props) {
  const { t } = useTranslation('tryOn');
  const { handle } = useMe();
  const pieces = look.pieces.slice(0, MOST_PIECES);

  const renderPane = (side: 'before' | 'after') => (
    <View
      style={[styles.pane, form === 'story' ? frameWithin(STORY_ROOM, look.aspect ?? PORTRAIT) : styles.fill]}
    >
      <Picture style={styles.fill} url={side === 'before' ? look.beforeUrl : look.resultUrl} transition={0} />
      {form !== 'photo' && (
        <PhotoTag text={t(side === 'before' ? 'look.before' : 'look.aiLabel')} style={styles.tag} />
      )}
    </View>
  );

  return (
    <View ref={ref} collapsable={false} style={[cardSize(look, form), styles[form]]}>
      {form === 'beforeAfter' && renderPane('before')}
      {renderPane('after')}
      {form === 'story' && (
        <View style={styles.footer}>
          {pieces.map(({ imageUrl }, index) => (
            <View key={index} style={styles.piece}>
              <Picture
                url={imageUrl}
                size="thumb"
                fit="contain"
                transition={0}

                style={styles.fill}
              />
            </View>
          ))}
          <AppText variant="strong" allowFontScaling={false} style={styles.handle}>
            {`@${handle}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {},
  beforeAfter: { flexDirection: 'row', gap: MARGIN, padding: MARGIN, backgroundColor: colors.page },
  story: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
    backgroundColor: colors.accentSoft,
  },
  pane: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.tile },
  tag: { bottom: space.md, left: space.md },
  footer: { width: STORY_ROOM.width, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  piece: { width: 60, height: 60, padding: 6, borderRadius: radius.md, backgroundColor: colors.page },
  fill: { flex: 1 },
  handle: { flexGrow: 1, textAlign: 'right' },
});
