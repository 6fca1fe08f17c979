import { Text, type TextProps } from 'react-native';
import { colors, textStyles, TEXT_SCALE, type ColorName } from '../../styles/theme';

type Props = TextProps & { variant?: keyof typeof textStyles; color?: ColorName; centered?: boolean };

export function AppText({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={TEXT_SCALE.free}
      style={[textStyles[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
