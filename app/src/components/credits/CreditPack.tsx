import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BillingPlan } from '#contract';
import { useBillingAction } from '../../hooks/useBilling';
import { showToast } from '../../services/notices';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { pack: BillingPlan };

export function CreditPack({ pack: { id, credits } }: Props) {
  const { t, i18n } = useTranslation('account');
  const purchase = useBillingAction((billing) => billing.purchase(id));

  const handlePress = () =>
    purchase.mutate(undefined, { onSuccess: () => showToast({ message: t('packs.added', { credits }) }) });

  return (
    <Touchable
      aria-label={t('packs.add', { credits })}
      disabled={purchase.isPending}
      onPress={handlePress}
      style={styles.pack}
    >
      <Icon name="toll" size={22} />
      <AppText variant="strong">{credits.toLocaleString(i18n.language, { signDisplay: 'always' })}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pack: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
});
