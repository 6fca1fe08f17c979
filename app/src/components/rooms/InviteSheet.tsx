import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROOM_MAX_MEMBERS, type Room } from '#contract';
import { useInviteBuddies } from '../../hooks/useRooms';
import { useShareRoomLink } from '../../hooks/useShareRoomLink';
import { errorText } from '../../services/errors';
import { showToast } from '../../services/notices';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { BuddyPicker } from './BuddyPicker';

type Props = { room: Room; visible: boolean; onClose: () => void };

export function InviteSheet({ room, visible, onClose }: Props) {
  const { t } = useTranslation('rooms');
  const [buddyIds, setBuddyIds] = useState<string[]>([]);
  const invite = useInviteBuddies(room.id);
  const shareRoom = useShareRoomLink();

  function handleChoice(ids: string[]) {
    invite.reset();
    setBuddyIds(ids);
  }

  function handleSent() {
    setBuddyIds([]);
    onClose();
    showToast({ message: t('invite.sent') });
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('invite.title')}>
      {room.members.length >= ROOM_MAX_MEMBERS ? (
        <Notice message={t('room_full', { ns: 'errors' })} />
      ) : (
        <>
          <OptionRow icon="link" title={t('invite.shareLink')} onPress={() => shareRoom(room)} />
          <BuddyPicker chosenIds={buddyIds} onChange={handleChoice} hiddenIds={room.memberIds} />
          {invite.error && <Notice message={errorText(invite.error)} />}
          <Button
            label={t('invite.send')}
            disabled={buddyIds.length === 0}
            loading={invite.isPending}
            onPress={() => invite.mutate(buddyIds, { onSuccess: handleSent })}
          />
        </>
      )}
    </Sheet>
  );
}
