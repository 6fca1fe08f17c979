import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PasswordSheet } from '../components/account/PasswordSheet';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { LanguageSheet } from '../components/common/LanguageSheet';
import { OptionRow } from '../components/common/OptionRow';
import { Screen } from '../components/common/Screen';
import { useLanguage } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';
import { LANGUAGE_NAMES } from '../data/languageNames';
import { useDeleteAccount } from '../hooks/useAccountActions';
import { useMe } from '../hooks/useMe';
import { confirm } from '../services/notices';
import { space } from '../styles/theme';

const LINKS = [
  { route: 'Credits', icon: 'toll' },
  { route: 'BodyPhoto', icon: 'accessibility-new' },
  { route: 'SharedLinks', icon: 'link' },
  { route: 'BlockedMembers', icon: 'block' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const { language } = useLanguage();
  const { signOut } = useSession();
  const deleteAccount = useDeleteAccount();
  const [sheet, setSheet] = useState<'language' | 'password' | null>(null);

  async function handleDelete() {
    const isSure = await confirm({
      title: t('deletion.question'),
      message: t('deletion.warning'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isSure) deleteAccount.mutate();
  }

  return (
    <Screen scroll header={<BackHeader title={t('settings.title')} />}>
      <View style={styles.group}>
        <OptionRow
          icon="language"
          title={t('common:language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setSheet('language')}
        />
        {LINKS.map(({ route, icon }) => (
          <OptionRow
            key={route}
            icon={icon}
            title={t(`settings.links.${route}`)}
            onPress={() => navigation.dispatch(StackActions.push(route))}
          />
        ))}
      </View>
      <View style={styles.group}>
        <AppText variant="small" color="muted">
          {t('settings.signedInAs', { name: me.email ?? `@${me.handle}` })}
        </AppText>
        {me.email !== null && (
          <OptionRow icon="lock-outline" title={t('password.title')} onPress={() => setSheet('password')} />
        )}
        <OptionRow icon="logout" title={t('settings.signOut')} onPress={signOut} />
        <OptionRow
          destructive
          icon="delete-outline"
          title={t('deletion.title')}
          loading={deleteAccount.isPending}
          onPress={handleDelete}
        />
      </View>
      <LanguageSheet visible={sheet === 'language'} onClose={() => setSheet(null)} />
      <PasswordSheet visible={sheet === 'password'} onClose={() => setSheet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
