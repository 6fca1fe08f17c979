import { useTranslation } from 'react-i18next';
import { invitePath, type Room } from '#contract';
import { showError } from '../services/notices';
import { serverUrl } from '../services/serverUrl';
import { shareLink } from '../services/share';

export function useShareRoomLink() {
  const { t } = useTranslation('rooms');
  return ({ inviteCode, name }: Room) =>
    void shareLink(serverUrl + invitePath(inviteCode), t('invite.linkMessage', { room: name })).catch(
      showError,
    );
}
