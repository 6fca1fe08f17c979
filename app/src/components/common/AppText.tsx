import { Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '../../styles/theme';

type Props = TextProps & { variant?: keyof typeof textStyles; color?: ColorName; centered?: boolean };

const LARGEST_TEXT_SCALE = 1.8;

export function AppText({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
