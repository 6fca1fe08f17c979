import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Pill, PillRow } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

type Props<Option> = {
  label: string;
  value: Option | null;
  options: readonly Option[];
  nameOf: (option: Option) => string;
  onChange: (option: Option) => void;
};

/** A label and its value, which is changed in a sheet. */
export function ChoiceRow<Option extends string>({ label, value, options, nameOf, onChange }: Props<Option>) {
  const { t } = useTranslation('closet');
  const [isOpen, setOpen] = useState(false);
  const name = value ? nameOf(value) : t('form.choose');

  function handleChoose(option: Option) {
    setOpen(false);
    if (option !== value) onChange(option);
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${name}`} onPress={() => setOpen(true)} style={styles.row}>
        <AppText variant="label">{label}</AppText>
        <AppText color={value ? 'ink' : 'muted'} style={styles.value}>
          {name}
        </AppText>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>
      <Sheet visible={isOpen} onClose={() => setOpen(false)} title={label}>
        <PillRow>
          {options.map((option) => (
            <Pill
              key={option}
              label={nameOf(option)}
              selected={option === value}
              onPress={() => handleChoose(option)}
            />
          ))}
        </PillRow>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  value: { flex: 1, textAlign: 'right' },
});
