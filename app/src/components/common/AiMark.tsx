import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { colors, space } from '../../styles/theme';
import { AppText } from './AppText';

/** The "AI try-on" label for a picture too small for a `PhotoTag`. It sits at the foot, clear of the face. */
export function AiMark({ style }: { style?: StyleProp<TextStyle> }) {
  const { t } = useTranslation('tryOn');

  return (
    <AppText
      variant="caption"
      color="onDark"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.mark, style]}
    >
      {t('look.aiLabel')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: space.xs,
    fontSize: 8,
    lineHeight: 13,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
});
