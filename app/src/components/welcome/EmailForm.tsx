import { useState, type ComponentProps } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HANDLE_LENGTH, PASSWORD_LENGTH, signUpSchema } from '#contract';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSignIn } from '../../hooks/useSignIn';
import { errorCode, errorText } from '../../services/errors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';

export type EmailMode = 'signUp' | 'logIn';

type Props = { mode: EmailMode; onModeChange: (mode: EmailMode) => void; inviteCode?: string };
type Values = { email: string; handle: string; password: string; inviteCode: string };

const FIELD_OF_ERROR: Partial<Record<string, keyof Values>> = {
  email_taken: 'email',
  handle_taken: 'handle',
};
const LIMITS = { email: {}, handle: HANDLE_LENGTH, password: PASSWORD_LENGTH, inviteCode: {} };

export function EmailForm({ mode, onModeChange, inviteCode }: Props) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const signIn = useSignIn();
  const [showsPassword, setShowsPassword] = useState(false);
  const [hasInvite, setHasInvite] = useState(inviteCode !== undefined);
  const form = useForm<Values>({
    defaultValues: { email: '', handle: '', password: '', inviteCode: inviteCode ?? '' },
  });
  const isNew = mode === 'signUp';

  function send({ email, password, ...rest }: Values) {
    const extras = isNew && {
      handle: rest.handle,
      language,
      inviteCode: rest.inviteCode.trim() || undefined,
    };
    signIn.mutate(
      { email, password, ...extras },
      {
        onError: (error) => {
          const name = FIELD_OF_ERROR[errorCode(error) ?? ''];
          if (name) form.setError(name, { message: errorText(error) }, { shouldFocus: true });
        },
      },
    );
  }
  const handleSubmit = () => signIn.isPending || void form.handleSubmit(send)();

  function handleSwitch() {
    signIn.reset();
    form.clearErrors();
    onModeChange(isNew ? 'logIn' : 'signUp');
  }

  function validate(name: keyof Values, value: string) {
    if (name === 'password' && !isNew) return value !== '' || t('welcome.passwordMissing');
    return signUpSchema.shape[name].safeParse(value).success || t(`welcome.invalid.${name}`, LIMITS[name]);
  }

  const renderField = (name: keyof Values, props: Partial<ComponentProps<typeof Field>>) => (
    <Controller
      control={form.control}
      name={name}
      rules={{ validate: (value) => validate(name, value) }}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          label={t(`welcome.fields.${name}`)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
          {...props}
        />
      )}
    />
  );

  const leadsTo = (name: keyof Values) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <>
      <AppText variant="title" role="heading">
        {t(`welcome.${mode}Title`)}
      </AppText>
      {renderField('email', {
        inputMode: 'email',
        autoComplete: 'email',
        autoFocus: true,
        ...leadsTo(isNew ? 'handle' : 'password'),
      })}
      {isNew &&
        renderField('handle', { hint: t('welcome.handleHint'), autoComplete: 'off', ...leadsTo('password') })}
      {renderField('password', {
        secureTextEntry: !showsPassword,
        autoComplete: isNew ? 'new-password' : 'current-password',
        hint: isNew ? t('welcome.passwordHint', PASSWORD_LENGTH) : undefined,
        trailing: (
          <IconButton
            icon={showsPassword ? 'visibility-off' : 'visibility'}
            color="muted"
            label={t(showsPassword ? 'welcome.hide' : 'welcome.show')}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        ),
      })}
      {isNew && hasInvite && renderField('inviteCode', {})}
      {signIn.error && !FIELD_OF_ERROR[errorCode(signIn.error) ?? ''] && (
        <Notice message={errorText(signIn.error)} />
      )}
      <Button label={t(`welcome.${mode}`)} loading={signIn.isPending} onPress={handleSubmit} />
      {isNew && !hasInvite && (
        <Button small variant="plain" label={t('welcome.haveCode')} onPress={() => setHasInvite(true)} />
      )}
      <Button
        small
        variant="plain"
        label={t(isNew ? 'welcome.haveAccount' : 'welcome.noAccount')}
        onPress={handleSwitch}
      />
    </>
  );
}
