import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, PORTRAIT, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

type Props = PropsWithChildren<{
  title: string;
  /** What a tap does. */
  label: string;
  onPress: () => void;
  /** Shown in place of the children while the slot is empty. */
  prompt?: { icon: IconName; text: string };
  highlighted?: boolean;
  working?: boolean;
  disabled?: boolean;
}>;

/** One of the two 3:4 pickers. */
export function Slot({ title, label, onPress, prompt, highlighted, working, disabled, children }: Props) {
  return (
    <View style={styles.slot}>
      <AppText variant="strong">{title}</AppText>
      <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.tile}>
        {prompt ? (
          <>
            <IconDisc icon={prompt.icon} fill="accentSoft" size={52} />
            <AppText
              variant="label"
              color="muted"
              centered
              maxFontSizeMultiplier={TEXT_SCALE.box}
              style={styles.prompt}
            >
              {prompt.text}
            </AppText>
          </>
        ) : (
          children
        )}
        {!prompt && !disabled && !working && (
          <View style={styles.swap}>
            <Icon name="edit" size={16} />
          </View>
        )}
        {highlighted && <View style={styles.highlight} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: space.sm },
  tile: {
    aspectRatio: PORTRAIT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  prompt: { paddingHorizontal: space.md },
  swap: {
    position: 'absolute',
    bottom: 6,
    right: 6,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: radius.md,
    borderColor: colors.accent,
  },
});
