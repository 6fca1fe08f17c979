import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, TOUCH_SIZE, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  fill: ColorName;
  color?: ColorName;
  size?: number;
  /** Shows a spinner in the icon's place. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconDisc({ icon, fill, color, size = TOUCH_SIZE, loading, style }: Props) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }, style]}>
      {loading ? (
        <ActivityIndicator color={colors.ink} aria-hidden />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
