import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Lifts the surrounding sheet above the keyboard. */
  inSheet?: boolean;
  ref?: Ref<TextInput>;
};

// The sheet's own input throws in a browser when it loses focus.
const SheetInput = (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as typeof TextInput;

export function Field({ label, hideLabel, error, hint, icon, trailing, inSheet, style, ...input }: Props) {
  const [isFocused, setFocused] = useState(false);
  const Input = inSheet ? SheetInput : TextInput;
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={TEXT_SCALE.free}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {Boolean(note) && (
        <AppText variant="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.tile,
    backgroundColor: colors.tile,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: space.md, textAlignVertical: 'top' },
});
