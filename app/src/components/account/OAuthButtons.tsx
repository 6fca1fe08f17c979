import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOauthProviders, useOauthSignIn } from '../../hooks/useOauthSignIn';
import { radius } from '../../styles/theme';
import { Button } from '../common/Button';

type Props = { inviteCode?: string };

export function OAuthButtons({ inviteCode }: Props) {
  const { t } = useTranslation('account');
  const { apple, google } = useOauthProviders() ?? {};
  const signIn = useOauthSignIn(inviteCode);

  return (
    <>
      {apple && (
        // Apple requires its own button, and labels it in the phone's language.
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle.BLACK}
          cornerRadius={radius.md}
          onPress={() => signIn.mutate(apple)}
          style={styles.apple}
        />
      )}
      {google && (
        <Button
          variant="secondary"
          label={t('continueWithGoogle')}
          loading={signIn.isPending && signIn.variables === google}
          onPress={() => signIn.mutate(google)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apple: { height: 52 },
});
