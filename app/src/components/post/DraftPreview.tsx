import { StyleSheet, View } from 'react-native';
import { useOutfit } from '../../hooks/useOutfits';
import { useTryOn } from '../../hooks/useTryOns';
import { colors, PORTRAIT, radius } from '../../styles/theme';
import { Collage } from '../common/Collage';
import { FullFigure } from '../common/FullFigure';

export function PhotoPreview({ url, thumbhash }: { url?: string | null; thumbhash?: string | null }) {
  return (
    <View style={styles.preview}>
      <FullFigure url={url} size="medium" thumbhash={thumbhash} />
    </View>
  );
}

export function TryOnPreview({ id }: { id: string }) {
  const { data } = useTryOn(id);
  return <PhotoPreview url={data?.resultUrl} thumbhash={data?.thumbhash} />;
}

export function OutfitPreview({ id }: { id: string }) {
  return <Collage pieces={useOutfit(id).outfit?.pieces ?? []} style={styles.preview} />;
}

const styles = StyleSheet.create({
  preview: {
    width: '60%',
    alignSelf: 'center',
    aspectRatio: PORTRAIT,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
