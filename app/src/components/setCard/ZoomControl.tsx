import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { CropRegion } from '#contract';
import { haptics } from '../../services/haptics';
import { colors, radius, space } from '../../styles/theme';
import { MAX_ZOOM, zoomed, zoomOf } from '../../utils/cropRegion';
import { IconButton } from '../common/IconButton';

const STEP = MAX_ZOOM ** (1 / 8);
const CENTRE = { x: 0.5, y: 0.5 };

/** For those who cannot pinch, such as with a mouse. */
export function ZoomControl({ region }: { region: SharedValue<CropRegion> }) {
  const { t } = useTranslation('setCard');
  const level = useAnimatedStyle(() => ({
    width: `${(100 * Math.log(zoomOf(region.get()))) / Math.log(MAX_ZOOM)}%`,
  }));

  function handleZoom(factor: number) {
    haptics.select();
    region.set(zoomed(region.get(), zoomOf(region.get()) * factor, CENTRE));
  }

  return (
    <View style={styles.control}>
      <IconButton icon="remove" label={t('frame.zoomOut')} fill="tile" onPress={() => handleZoom(1 / STEP)} />
      <View style={styles.track}>
        <Animated.View style={[styles.level, level]} />
      </View>
      <IconButton icon="add" label={t('frame.zoomIn')} fill="tile" onPress={() => handleZoom(STEP)} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.tile },
  level: { height: '100%', backgroundColor: colors.accent },
});
