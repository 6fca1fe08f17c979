import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

type Props = { icon: IconName; text: string };

export function Tip({ icon, text }: Props) {
  return (
    <View style={styles.tip}>
      <Icon name={icon} size={20} color="muted" />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tip: { flexDirection: 'row', gap: space.md }, text: { flex: 1 } });
