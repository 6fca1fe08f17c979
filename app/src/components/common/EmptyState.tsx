import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}>;

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} />
      </View>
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
  disc: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 300 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
