import { useTranslation } from 'react-i18next';
import type { Room } from '#contract';
import { Icon } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';

type Props = { room: Room; onPress: () => void; loading?: boolean; disabled?: boolean };

export function RoomRow({ room, ...rest }: Props) {
  const { t } = useTranslation('rooms');
  const members = t('list.members', { count: room.members.length });
  const isClosed = room.status === 'closed';

  return (
    <OptionRow
      icon={isClosed ? 'lock-outline' : 'groups'}
      title={room.name}
      detail={isClosed ? `${t('list.closed')} · ${members}` : members}
      trailing={<Icon name="chevron-right" color="muted" />}
      {...rest}
    />
  );
}
