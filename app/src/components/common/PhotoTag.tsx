import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from './AppText';

type Props = { text: string; busy?: boolean; style?: StyleProp<ViewStyle> };

/** A small label on a photo. */
export function PhotoTag({ text, busy, style }: Props) {
  return (
    <View role={busy ? 'status' : undefined} style={[styles.tag, style]}>
      {busy && <ActivityIndicator size={14} color={colors.onDark} aria-hidden />}
      <AppText
        variant="caption"
        color="onDark"
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        selectable={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
