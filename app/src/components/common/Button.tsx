import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, ink: 'ink' },
  secondary: { fill: colors.tile, ink: 'ink' },
  soft: { fill: colors.accentSoft, ink: 'ink' },
  plain: { fill: 'transparent', ink: 'muted' },
  danger: { fill: colors.dangerSoft, ink: 'danger' },
} as const;

// A disabled main button stays easy to read, since its label may say what it is waiting for.
const DISABLED = {
  primary: { fill: colors.tile, ink: 'muted' },
  other: { fill: colors.tile, ink: 'faint' },
} as const;

type Props = {
  label: string;
  /** What a screen reader says, where the label is cut short. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  small,
  loading,
  disabled,
  style,
}: Props) {
  const { fill, ink } = disabled ? DISABLED[variant === 'primary' ? 'primary' : 'other'] : VARIANTS[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, small && styles.small, { backgroundColor: fill }, style]}
    >
      {loading && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={small ? 18 : 22} color={ink} />}
      <AppText
        variant={small ? 'label' : 'strong'}
        color={ink}
        centered
        maxFontSizeMultiplier={small ? TEXT_SCALE.box : TEXT_SCALE.free}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md, gap: 6 },
  label: { flexShrink: 1 },
});
