import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useTryOn } from '../../hooks/useTryOns';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { useZoomGestures, useZoomStyle, type Zoom } from '../../hooks/useZoom';
import { colors, PORTRAIT, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Picture } from '../common/Picture';
import { QueryFallback } from '../common/QueryFallback';

type Props = { id: string; zoom: Zoom };

export function ComparedLook({ id, zoom }: Props) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { pieceName, kindName } = useWardrobeNames();
  const query = useTryOn(id);
  const aspect = query.data?.aspect ?? PORTRAIT;
  const { frame, onLayout, moveBy, gesture } = useZoomGestures(zoom, aspect);
  const zoomStyle = useZoomStyle(zoom);
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const pieces = query.data?.pieces ?? [];
  const name = pieces.map(pieces.length > 1 ? kindName : pieceName).join(' + ');

  return (
    <View style={styles.column}>
      <GestureDetector gesture={Gesture.Simultaneous(gesture, drag)}>
        <View ref={frame} onLayout={onLayout} style={styles.frame}>
          {query.data ? (
            <Animated.View style={[styles.picture, { aspectRatio: aspect }, zoomStyle]}>
              <Picture
                url={query.data.resultUrl}
                thumbhash={query.data.thumbhash}
                label={name}
                style={styles.fill}
              />
            </Animated.View>
          ) : (
            <QueryFallback query={query} />
          )}
        </View>
      </GestureDetector>
      <AppText variant="label" centered numberOfLines={2}>
        {name}
      </AppText>
      <Button
        small
        variant="secondary"
        label={t('compare.open')}
        onPress={() => navigation.navigate('Look', { id })}
        style={styles.open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm },
  open: { marginTop: 'auto' },
  // Narrower than the photos: the frame gives up background at the sides to show each figure large, and a drag reaches them.
  frame: { aspectRatio: 0.48, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  picture: { height: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
});
