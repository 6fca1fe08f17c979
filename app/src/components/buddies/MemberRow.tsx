import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '#contract';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';

type Props = { member: Member; onPress?: () => void; trailing?: ReactNode };

export function MemberRow({ member, onPress, trailing }: Props) {
  return (
    <View style={styles.row}>
      <Touchable role={onPress ? 'link' : 'none'} disabled={!onPress} onPress={onPress} style={styles.member}>
        <Avatar member={member} size={44} />
        <View style={styles.names}>
          <AppText variant="strong" numberOfLines={1}>
            {member.displayName}
          </AppText>
          <AppText variant="small" color="muted" numberOfLines={1}>
            @{member.handle}
          </AppText>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
