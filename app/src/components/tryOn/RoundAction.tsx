import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; loading?: boolean };

export function RoundAction({ icon, label, onPress, loading }: Props) {
  return (
    <Touchable onPress={onPress} disabled={loading} aria-busy={loading} style={styles.action}>
      <View style={styles.disc}>
        {loading ? <ActivityIndicator color={colors.ink} aria-hidden /> : <Icon name={icon} size={22} />}
      </View>
      <AppText variant="caption" centered maxFontSizeMultiplier={TEXT_SCALE.box}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, minWidth: 60, alignItems: 'center', gap: space.xs },
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
});
