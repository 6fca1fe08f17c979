import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { colors, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows while the device is offline, or while `visible` says so. */
export function OfflineBanner({ visible }: { visible?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !visible) return null;

  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="onDark" />
      <AppText variant="caption" color="onDark">
        {t('offline.banner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: 6,
    marginBottom: space.xs,
    backgroundColor: colors.chip,
  },
});
