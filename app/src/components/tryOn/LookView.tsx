import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useFit } from '../../hooks/useFit';
import { useDeleteTryOns } from '../../hooks/useTryOns';
import { colors, PORTRAIT, radius, space } from '../../styles/theme';
import type { Look } from '../../types/tryOn';
import { frameWithin } from '../../utils/framing';
import { BackHeader } from '../common/BackHeader';
import { FigureBackdrop } from '../common/FullFigure';
import { IconButton } from '../common/IconButton';
import { PhotoTag } from '../common/PhotoTag';
import { Screen } from '../common/Screen';
import { BeforeAfter } from './BeforeAfter';
import { FitPanel } from './FitPanel';
import { LookActions } from './LookActions';

type Props = { look: Look };

export function LookView({ look }: Props) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const deleteTryOns = useDeleteTryOns();
  const { fit, adjust, isRedrawing } = useFit(look);
  const [isAdjusting, setAdjusting] = useState(false);
  const [isFullScreen, setFullScreen] = useState(false);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  useDismissKey(isFullScreen, () => setFullScreen(false));

  const photo = frameWithin(room, look.aspect ?? PORTRAIT);
  // A narrow photo gets margins, so that the labels and buttons stand beside the figure and not on it.
  const frame = {
    ...photo,
    width: Math.max(photo.width, Math.floor(Math.min(room.width, photo.height * PORTRAIT))),
  };
  const hasMargins = frame.width > photo.width;

  function handleDelete() {
    navigation.goBack();
    deleteTryOns([look.id]);
  }

  const header = (
    <BackHeader
      title={t(isAdjusting ? 'fit.title' : 'look.title')}
      actions={
        !isAdjusting && <IconButton icon="delete-outline" label={t('look.delete')} onPress={handleDelete} />
      }
    />
  );
  const panel = isAdjusting ? (
    <FitPanel pieces={look.pieces} fit={fit} onAdjust={adjust} onDone={() => setAdjusting(false)} />
  ) : (
    <LookActions look={look} onAdjustFit={() => setAdjusting(true)} />
  );

  return (
    <Screen header={!isFullScreen && header}>
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        style={[styles.room, isFullScreen && styles.wholeRoom]}
      >
        <View style={isFullScreen ? StyleSheet.absoluteFill : [styles.frame, frame]}>
          {hasMargins && !isFullScreen && (
            <FigureBackdrop url={look.beforeUrl ?? look.resultUrl} thumbhash={look.thumbhash} />
          )}
          <BeforeAfter
            tryOn={look}
            fit={isFullScreen || hasMargins ? 'contain' : 'cover'}
            showsResult={isAdjusting}
          />
          {isRedrawing && <PhotoTag busy text={t('fit.redrawing')} style={styles.status} />}
          <IconButton
            icon={isFullScreen ? 'close-fullscreen' : 'open-in-full'}
            label={t(isFullScreen ? 'look.leaveFullScreen' : 'look.fullScreen')}
            fill="page"
            onPress={() => setFullScreen(!isFullScreen)}
            style={styles.expand}
          />
        </View>
      </View>
      {!isFullScreen && panel}
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.lg },
  wholeRoom: { marginHorizontal: 0, backgroundColor: colors.ink },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  status: { bottom: space.sm, left: space.sm },
  expand: { position: 'absolute', right: space.sm, bottom: space.sm },
});
