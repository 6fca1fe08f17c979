import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../common/EmptyState';

type Props = { onRestart: () => void };

export function CrashNotice({ onRestart }: Props) {
  const { t } = useTranslation('account');

  return (
    <View style={styles.page}>
      <EmptyState
        icon="error-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
