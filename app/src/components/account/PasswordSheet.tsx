import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH, passwordSchema, type PasswordChange } from '#contract';
import { useChangePassword } from '../../hooks/useAccountActions';
import { errorText } from '../../services/errors';
import { showToast } from '../../services/notices';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

type Props = { visible: boolean; onClose: () => void };

export function PasswordSheet({ visible, onClose }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const change = useChangePassword();
  const form = useForm<PasswordChange>({ defaultValues: { currentPassword: '', newPassword: '' } });

  function handleClose() {
    form.reset();
    change.reset();
    onClose();
  }

  function handleChanged() {
    showToast({ message: t('password.changed') });
    handleClose();
  }

  const handleSubmit = () =>
    void form.handleSubmit((values) => change.mutate(values, { onSuccess: handleChanged }))();

  const renderField = (name: keyof PasswordChange, validate: (value: string) => true | string) => (
    <Controller
      control={form.control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <Field
          inSheet
          secureTextEntry
          autoCapitalize="none"
          autoComplete={name === 'newPassword' ? 'new-password' : 'current-password'}
          label={t(`password.${name}`)}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={handleSubmit}
        />
      )}
    />
  );

  return (
    <Sheet visible={visible} onClose={handleClose} title={t('password.title')}>
      {renderField('currentPassword', (value) => value !== '' || t('common:welcome.passwordMissing'))}
      {renderField(
        'newPassword',
        (value) =>
          passwordSchema.safeParse(value).success || t('common:welcome.invalid.password', PASSWORD_LENGTH),
      )}
      {change.error && <Notice message={errorText(change.error)} />}
      <Button label={t('common:actions.save')} loading={change.isPending} onPress={handleSubmit} />
    </Sheet>
  );
}
