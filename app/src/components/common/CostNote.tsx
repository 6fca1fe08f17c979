import { useTranslation } from 'react-i18next';
import { quote, type PaidAction } from '#contract';
import { useMe } from '../../hooks/useMe';
import { AppText } from './AppText';

type Props = { action: PaidAction };

export function CostNote({ action }: Props) {
  const { t } = useTranslation('tryOn');
  const me = useMe();
  const { credits, usesFreeTry } = quote(action, me);

  function describe() {
    if (usesFreeTry)
      return me.freeTryOnsLeft > 1 ? t('cost.freeTry', { left: me.freeTryOnsLeft }) : t('cost.lastFreeTry');
    if (credits === 0) return t('cost.premium');
    return credits > me.credits
      ? t('cost.short', { credits, balance: me.credits })
      : t('cost.credits', { credits });
  }

  return (
    <AppText variant="caption" color="muted" centered>
      {describe()}
    </AppText>
  );
}
