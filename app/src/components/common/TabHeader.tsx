import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from './AppText';
import { CreditBadge } from './CreditBadge';

type Props = { title: string; actions?: ReactNode };

export function TabHeader({ title, actions }: Props) {
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      <CreditBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
});
