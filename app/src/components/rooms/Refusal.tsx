import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

type Props = { message: string; onDismiss: () => void; onRetry?: () => void };

/** An error that fits between the canvas and the chat, and can be put away. */
export function Refusal({ message, onDismiss, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <View role="alert" style={styles.refusal}>
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <IconButton icon="refresh" label={t('actions.retry')} onPress={onRetry} />}
      <IconButton icon="close" label={t('actions.close')} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.dangerSoft,
  },
  message: { flex: 1, paddingVertical: space.xs },
});
