import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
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
      <IconDisc icon={icon} fill="page" color={ink} loading={loading} />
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
  words: { flex: 1 },
});
