import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type Props = {
  message: string;
  title?: string;
  tone?: 'error' | 'info';
  action?: { label: string; onPress: () => void };
};

/** A message in the flow of a screen, next to what it is about. */
export function Notice({ message, title, tone = 'error', action }: Props) {
  const isError = tone === 'error';

  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.notice, isError && styles.error]}>
      <Icon name={isError ? 'error-outline' : 'info-outline'} size={20} color={isError ? 'danger' : 'ink'} />
      <View style={styles.words}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="small">{message}</AppText>
        {action && <Button {...action} small variant="secondary" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  error: { backgroundColor: colors.dangerSoft },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 6, backgroundColor: colors.page },
});
