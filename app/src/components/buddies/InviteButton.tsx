import { useTranslation } from 'react-i18next';
import { invitePath, REFERRAL_CREDITS } from '#contract';
import { useMe } from '../../hooks/useMe';
import { showError } from '../../services/notices';
import { serverUrl } from '../../services/serverUrl';
import { shareLink } from '../../services/share';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function InviteButton() {
  const { t } = useTranslation('setCard');
  const link = serverUrl + invitePath(useMe().referralCode);
  const bonus = { credits: REFERRAL_CREDITS };

  return (
    <>
      <Button
        variant="soft"
        icon="link"
        label={t('buddies.invite')}
        onPress={() => void shareLink(link, t('buddies.inviteMessage', bonus)).catch(showError)}
      />
      <AppText variant="caption" color="muted" centered>
        {t('buddies.inviteBonus', bonus)}
      </AppText>
    </>
  );
}
