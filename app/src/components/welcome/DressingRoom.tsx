import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import coat from '../../../assets/welcomeCoat.svg';
import dress from '../../../assets/welcomeDress.svg';
import figure from '../../../assets/welcomeFigure.svg';
import knit from '../../../assets/welcomeKnit.svg';
import { colors, radius, space } from '../../styles/theme';

const GARMENTS = [dress, knit, coat];
const CHANGE_EVERY_MS = 2400;

/** A drawing of what the app does: the figure wears each garment in turn, or the one that is tapped. */
export function DressingRoom() {
  const [worn, setWorn] = useState(0);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (isStill) return;
    const timer = setTimeout(() => setWorn((worn + 1) % GARMENTS.length), CHANGE_EVERY_MS);
    return () => clearTimeout(timer);
  }, [worn, isStill]);

  return (
    <View aria-hidden style={styles.room}>
      <View style={styles.mirror}>
        <Image source={figure} contentFit="contain" accessibilityLabel="" style={styles.layer} />
        <Image
          source={GARMENTS[worn]}
          contentFit="contain"
          transition={400}
          accessibilityLabel=""
          style={styles.layer}
        />
      </View>
      <View style={styles.rail}>
        {GARMENTS.map((garment, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => setWorn(index)}
            style={[styles.tile, index === worn && styles.worn]}
          >
            <Image source={garment} contentFit="contain" accessibilityLabel="" style={styles.sample} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 220, flexDirection: 'row', gap: space.sm },
  mirror: { flex: 5, borderRadius: radius.md, backgroundColor: colors.accentSoft },
  layer: { position: 'absolute', inset: space.sm },
  rail: { flex: 2, gap: space.sm },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: radius.md,
    borderColor: colors.tile,
    backgroundColor: colors.tile,
  },
  worn: { borderColor: colors.accent },
  // Each garment is drawn in its place on the figure, so the tile shows that part enlarged.
  sample: { position: 'absolute', top: '-16%', bottom: '-30%', left: '-12%', right: '-12%' },
});
