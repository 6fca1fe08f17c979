import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RoomInvite } from '#contract';
import { useAcceptInvite, useDeclineInvite } from '../../hooks/useRooms';
import { errorText } from '../../services/errors';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

type Props = { invite: RoomInvite };

export function InviteCard({ invite }: Props) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const accept = useAcceptInvite();
  const decline = useDeclineInvite();

  // Accepting removes this card, and the callbacks of `mutate` would go with it.
  const handleJoin = () =>
    accept.mutateAsync(invite.id).then(
      (room) => navigation.navigate('StyleRoom', { roomId: room.id }),
      () => undefined,
    );

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Avatar member={invite.inviter} />
        <View style={styles.fill}>
          <AppText variant="strong">{invite.roomName}</AppText>
          <AppText variant="small" color="muted">
            {t('invite.from', { name: invite.inviter.displayName })}
          </AppText>
        </View>
      </View>
      {accept.error && <Notice message={errorText(accept.error)} />}
      <View style={styles.row}>
        <Button
          small
          variant="plain"
          label={t('invite.decline')}
          loading={decline.isPending}
          onPress={() => decline.mutate(invite.id)}
          style={styles.fill}
        />
        <Button
          small
          label={t('invite.join')}
          loading={accept.isPending}
          onPress={() => void handleJoin()}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, borderRadius: radius.md, backgroundColor: colors.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
