import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Props = PropsWithChildren<{
  label: string;
  size: { width: number; height: number };
  selected: boolean;
  onPress: () => void;
}>;

const TALLEST = 168;

/** Shows a full-size card scaled down, so the preview is the very view that is captured. */
export function ShareFormOption({ label, size, selected, onPress, children }: Props) {
  const [room, setRoom] = useState(0);
  const scale = Math.min(room / size.width, TALLEST / size.height);
  const isWide = size.width > size.height;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, isWide && styles.wide]}
    >
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)} style={styles.shelf}>
        <View
          aria-hidden
          style={[styles.preview, { width: size.width * scale, height: size.height * scale }]}
        >
          <View style={[styles.card, size, { transform: [{ scale }] }]}>{children}</View>
          <View style={[styles.border, selected && styles.selected]} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={selected ? 'ink' : 'muted'}
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={selected && styles.chosen}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: space.sm },
  wide: { flex: 1.5 },
  shelf: { height: TALLEST, alignItems: 'center', justifyContent: 'flex-end' },
  preview: { overflow: 'hidden', borderRadius: radius.sm },
  card: { position: 'absolute', transformOrigin: 'top left' },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.divider,
  },
  selected: { borderWidth: 3, borderColor: colors.accent },
  chosen: { fontFamily: fonts.bold },
});
