import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Member, Room } from '#contract';
import { useMe } from '../../hooks/useMe';
import { useOpenMember } from '../../hooks/useOpenMember';
import { useCloseRoom, useLeaveRoom } from '../../hooks/useRooms';
import { confirm } from '../../services/notices';
import { MemberRow } from '../buddies/MemberRow';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

type Props = { room: Room; visible: boolean; onClose: () => void; onShareCanvas?: () => void };

export function RoomMenu({ room, visible, onClose, onShareCanvas }: Props) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const me = useMe();
  const openMember = useOpenMember();
  const closing = useCloseRoom();
  const leaving = useLeaveRoom();

  function ask(action: 'close' | 'leave') {
    onClose();
    return confirm({
      title: t(`room.${action}Question`),
      message: t(`room.${action}Warning`),
      confirmLabel: t(`room.${action}`),
      destructive: true,
    });
  }

  async function handleCloseRoom() {
    if (await ask('close')) closing.mutate(room.id);
  }

  async function handleLeave() {
    if (!(await ask('leave'))) return;
    leaving.mutate(room.id);
    navigation.goBack();
  }

  function handleShare() {
    onClose();
    onShareCanvas?.();
  }

  function handleMember(member: Member) {
    onClose();
    openMember(member);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={room.name}>
      {onShareCanvas && <OptionRow icon="ios-share" title={t('room.shareCanvas')} onPress={handleShare} />}
      {room.ownerId === me.id && room.status === 'open' && (
        <OptionRow icon="lock-outline" title={t('room.close')} onPress={() => void handleCloseRoom()} />
      )}
      <OptionRow destructive icon="logout" title={t('room.leave')} onPress={() => void handleLeave()} />
      <View>
        <AppText variant="strong" role="heading">
          {t('room.members')}
        </AppText>
        {room.members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => handleMember(member)}
            trailing={
              member.id === room.ownerId && (
                <AppText variant="caption" color="muted">
                  {t('room.owner')}
                </AppText>
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
