import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
  trailing?: ReactNode;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
};

/** A large row with an icon, for sheets and menus. */
export function OptionRow({ icon, title, detail, onPress, trailing, destructive, loading, disabled }: Props) {
  const ink = disabled ? 'muted' : destructive ? 'danger' : 'ink';

  return (
    <Touchable onPress={onPress} disabled={disabled || loading} aria-busy={loading} style={styles.row}>
      <View style={styles.disc}>
        {loading ? (
          <ActivityIndicator color={colors.ink} aria-hidden />
        ) : (
          <Icon name={icon} size={22} color={ink} />
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="strong" color={ink}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  words: { flex: 1 },
});
