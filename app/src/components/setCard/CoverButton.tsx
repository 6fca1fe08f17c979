import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

type Props = Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'> & { hasNews?: boolean };

/** Solid against a dark photo, and outlined against a white one. */
export function CoverButton({ hasNews, ...button }: Props) {
  return (
    <View>
      <IconButton {...button} fill="page" style={styles.outline} />
      {hasNews && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
