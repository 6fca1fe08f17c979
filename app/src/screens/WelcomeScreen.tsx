import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_TRY_ONS, REFERRAL_CREDITS, SIGN_UP_CREDITS } from '#contract';
import { OAuthButtons } from '../components/account/OAuthButtons';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { HeaderBar } from '../components/common/HeaderBar';
import { IconButton } from '../components/common/IconButton';
import { LanguageSheet } from '../components/common/LanguageSheet';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { DressingRoom } from '../components/welcome/DressingRoom';
import { EmailForm, type EmailMode } from '../components/welcome/EmailForm';
import { useLanguage } from '../contexts/LanguageContext';
import { LANGUAGE_NAMES } from '../data/languageNames';
import { useDismissKey } from '../hooks/useDismissKey';
import { usePendingInviteCode } from '../hooks/usePendingInviteCode';
import { stopBack } from '../services/backStop';
import { space } from '../styles/theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const inviteCode = usePendingInviteCode();
  const [mode, setMode] = useState<EmailMode | null>(null);
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const showsForm = mode !== null;
  useDismissKey(showsForm, () => setMode(null));
  useEffect(() => (showsForm ? stopBack(() => setMode(null)) : undefined), [showsForm]);

  if (mode) {
    const back = <IconButton icon="arrow-back" label={t('actions.back')} onPress={() => setMode(null)} />;
    return (
      <Screen scroll header={<HeaderBar leading={back} />}>
        <EmailForm mode={mode} onModeChange={setMode} inviteCode={inviteCode} />
      </Screen>
    );
  }

  const languageButton = (
    <Button
      small
      variant="plain"
      icon="language"
      label={LANGUAGE_NAMES[language]}
      onPress={() => setChoosingLanguage(true)}
    />
  );

  return (
    <Screen scroll header={<HeaderBar actions={languageButton} />}>
      <DressingRoom />
      <View style={styles.words}>
        <AppText variant="display" role="heading">
          {t('welcome.title')}
        </AppText>
        <AppText color="muted">
          {t('welcome.offer', { tryOns: FREE_TRY_ONS, credits: SIGN_UP_CREDITS })}
        </AppText>
      </View>
      {inviteCode && <Notice tone="info" message={t('welcome.invited', { credits: REFERRAL_CREDITS })} />}
      <View style={styles.words}>
        <Button label={t('welcome.start')} onPress={() => setMode('signUp')} />
        <OAuthButtons inviteCode={inviteCode} />
        <Button variant="secondary" label={t('welcome.logIn')} onPress={() => setMode('logIn')} />
      </View>
      <LanguageSheet visible={isChoosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm } });
