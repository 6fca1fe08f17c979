import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '#contract';
import { BackHeader } from '../common/BackHeader';
import { IconButton } from '../common/IconButton';
import { InviteSheet } from './InviteSheet';
import { RoomMenu } from './RoomMenu';

type Props = { room: Room; editable: boolean; onShareCanvas?: () => void };

export function RoomHeader({ room, editable, onShareCanvas }: Props) {
  const { t } = useTranslation('rooms');
  const [sheet, setSheet] = useState<'invite' | 'menu' | null>(null);
  const handleClose = () => setSheet(null);

  const actions = (
    <>
      <IconButton
        icon="person-add-alt"
        label={t('invite.title')}
        disabled={!editable}
        onPress={() => setSheet('invite')}
      />
      <IconButton icon="more-horiz" label={t('room.menu')} onPress={() => setSheet('menu')} />
    </>
  );

  return (
    <>
      <BackHeader title={room.name} actions={actions} />
      <InviteSheet room={room} visible={sheet === 'invite'} onClose={handleClose} />
      <RoomMenu room={room} visible={sheet === 'menu'} onClose={handleClose} onShareCanvas={onShareCanvas} />
    </>
  );
}
