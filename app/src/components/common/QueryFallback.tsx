import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { errorStatus, errorText } from '../../services/errors';
import { colors, space } from '../../styles/theme';
import { EmptyState } from './EmptyState';

type Props = { query: { error: unknown; isFetching: boolean; refetch: () => unknown } };

/** Stands in for a query that has no data: loading, offline, gone, or failed with a way to try again. */
export function QueryFallback({ query }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline)
    return (
      <EmptyState icon="cloud-off" title={t('offline.needsConnection')} message={t('offline.message')} />
    );
  if (!query.error || query.isFetching) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.muted} style={styles.spinner} />;
  }
  if (errorStatus(query.error) === 404)
    return <EmptyState icon="search-off" title={errorText(query.error)} />;
  return (
    <EmptyState
      icon="error-outline"
      title={t('errors.notLoaded')}
      message={errorText(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
