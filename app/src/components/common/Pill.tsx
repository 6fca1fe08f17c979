import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
};

export function Pill({ label, onPress, selected = false, count, icon, role = 'radio' }: Props) {
  const state =
    role === 'tab' ? { 'aria-selected': selected } : role !== 'button' && { 'aria-checked': selected };

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Touchable
      role={role}
      {...state}
      onPress={handlePress}
      style={[styles.pill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'ink' : 'muted'} />}
      <AppText variant="label" color={selected ? 'ink' : 'muted'}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={selected ? 'ink' : 'muted'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** Pills that wrap, or with `scroll` one line that runs to the screen's edges and brings its own margins. */
export function PillRow({ scroll, children }: PropsWithChildren<{ scroll?: boolean }>) {
  if (!scroll) return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  selected: { backgroundColor: colors.accent },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
