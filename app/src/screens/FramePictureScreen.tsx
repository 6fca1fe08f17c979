import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CARD_PICTURE_ASPECTS, type CardPicture } from '#contract';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { Picture } from '../components/common/Picture';
import { Screen } from '../components/common/Screen';
import { CardIdentity } from '../components/setCard/CardIdentity';
import { CoverControlsPreview } from '../components/setCard/CoverControlsPreview';
import { CropFrame } from '../components/setCard/CropFrame';
import { UploadState } from '../components/setCard/UploadState';
import { ZoomControl } from '../components/setCard/ZoomControl';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { useMe } from '../hooks/useMe';
import { useSetCard, useSetCardPicture } from '../hooks/useSetCard';
import { useSourcePicture } from '../hooks/useSourcePicture';
import { haptics } from '../services/haptics';
import { colors, radius, space } from '../styles/theme';
import { headRegion, widestRegion } from '../utils/cropRegion';

const AVATAR_SHARE_OF_WIDTH = 0.78;

/** Positions a cover in the card's real header, or an avatar in its circle. */
export function FramePictureScreen({ route }: StaticScreenProps<{ slot: CardPicture; picture: string }>) {
  const { t } = useTranslation(['setCard', 'common']);
  const navigation = useNavigation();
  const slot = route.params.slot === 'avatar' ? 'avatar' : 'cover';
  const { card } = useSetCard(useMe().handle);
  const picture = useSourcePicture(route.params.picture);
  const save = useSetCardPicture(slot);
  const region = useSharedValue(widestRegion(1, 1));
  const [aspect, setAspect] = useState<number>();

  const width = useColumnWidth() * (slot === 'avatar' ? AVATAR_SHARE_OF_WIDTH : 1);
  const frame = { width, height: width / CARD_PICTURE_ASPECTS[slot] };
  const { url } = picture;

  function handleLoad({ source }: ImageLoadEventData) {
    const shape = source.width / source.height;
    // A picture that was not just picked is one of the member's looks.
    const isFigure = !picture.photo;
    region.set(
      slot === 'avatar' && isFigure ? headRegion(shape) : widestRegion(shape, CARD_PICTURE_ASPECTS[slot]),
    );
    setAspect(shape);
  }

  function handleSaved() {
    haptics.success();
    navigation.goBack();
  }

  const footer = (
    <Button
      label={t('common:actions.save')}
      disabled={!aspect}
      loading={save.isPending}
      onPress={() => url && save.mutate({ url, region: region.get() }, { onSuccess: handleSaved })}
    />
  );

  return (
    <Screen header={<BackHeader title={t(`${slot}.title`)} />} footer={footer}>
      <ScrollView>
        <View style={[styles.frame, frame, slot === 'avatar' && styles.round]}>
          {!aspect && <Picture url={picture.preview} blurRadius={12} style={StyleSheet.absoluteFill} />}
          {/* Measured on the server's copy, which is the one that gets cropped. */}
          {url && !aspect && <Picture url={url} onLoad={handleLoad} style={styles.unseen} />}
          {url && aspect && <CropFrame url={url} aspect={aspect} frame={frame} region={region} />}
          {slot === 'cover' && <CoverControlsPreview />}
        </View>
        {slot === 'cover' && card && (
          <View aria-hidden style={styles.inert}>
            <CardIdentity card={card} />
          </View>
        )}
        <View style={styles.controls}>
          {aspect ? <ZoomControl region={region} /> : <UploadState picture={picture} />}
          <AppText variant="small" color="muted" centered>
            {t('frame.hint')} {t('frame.public')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', backgroundColor: colors.tile },
  round: { marginVertical: space.lg, borderRadius: radius.round },
  unseen: { flex: 1, opacity: 0 },
  inert: { pointerEvents: 'none' },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
