import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}>;

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} fill="accentSoft" size={64} style={styles.disc} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="small" color="muted" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: { marginBottom: space.xs },
  message: { maxWidth: 300 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
