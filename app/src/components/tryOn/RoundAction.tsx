import { StyleSheet } from 'react-native';
import { space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Touchable } from '../common/Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; loading?: boolean };

export function RoundAction({ icon, label, onPress, loading }: Props) {
  return (
    <Touchable onPress={onPress} disabled={loading} aria-busy={loading} style={styles.action}>
      <IconDisc icon={icon} fill="tile" loading={loading} />
      <AppText variant="caption" centered maxFontSizeMultiplier={TEXT_SCALE.box}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, minWidth: 60, alignItems: 'center', gap: space.xs },
});
