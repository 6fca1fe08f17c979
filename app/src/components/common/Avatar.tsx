import { StyleSheet, View } from 'react-native';
import type { Member } from '#contract';
import { colors, radius } from '../../styles/theme';
import { AppText } from './AppText';
import { Picture } from './Picture';

type Props = { member: Pick<Member, 'avatarUrl' | 'displayName' | 'handle'>; size?: number };

export function Avatar({ member, size = 40 }: Props) {
  const initial = /[\p{L}\p{N}]/u.exec(member.displayName + member.handle)?.[0].toUpperCase();

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {member.avatarUrl ? (
        <Picture url={member.avatarUrl} size="thumb" style={StyleSheet.absoluteFill} />
      ) : (
        <AppText
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
});
