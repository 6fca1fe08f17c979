import { useTranslation } from 'react-i18next';
import { quote, type PaidAction } from '#contract';
import { useMe } from '../../hooks/useMe';
import { AppText } from '../common/AppText';

type Props = { action: PaidAction };

export function CostNote({ action }: Props) {
  const { t } = useTranslation('closet');
  const { credits } = quote(action, useMe());

  return (
    <AppText variant="caption" color="muted" centered>
      {credits > 0 ? t('cost.credits', { credits }) : t('cost.free')}
    </AppText>
  );
}
