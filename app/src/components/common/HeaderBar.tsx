import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';

type Props = { title?: string; leading?: ReactNode; actions?: ReactNode };

export function HeaderBar({ title, leading, actions }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <AppText
        variant="heading"
        role="heading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: 6 },
  side: { minWidth: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
