import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemFormValues } from '../../utils/itemForm';
import { Field } from '../common/Field';

type Props = Partial<ComponentProps<typeof Field>> & {
  control: Control<ItemFormValues>;
  name: 'brand' | 'price' | 'currency' | 'size' | 'careLabel';
};

export function ItemField({ control, name, ...input }: Props) {
  const { t } = useTranslation('closet');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      {...input}
      ref={ref}
      label={t(`form.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
