import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PREMIUM_CREDITS, type BillingPlan, type BillingStatus } from '#contract';
import { useBillingAction, useSubscription } from '../../hooks/useBilling';
import { useMe } from '../../hooks/useMe';
import { confirm, showToast } from '../../services/notices';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

type Props = { /** Left out where Premium cannot be bought. */ plan?: BillingPlan };

export function PremiumCard({ plan }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const me = useMe();
  const subscription = useSubscription();
  const subscribe = useBillingAction((billing) => billing.purchase('premium_monthly'));
  const cancel = useBillingAction((billing) => billing.cancel());
  const restore = useBillingAction((billing) => billing.restore());

  const isKnown = subscription !== undefined;
  const renews = subscription?.status === 'active' && subscription.providerId === 'local';
  const date = new Date((renews ? subscription.periodEnd : me.premiumUntil) ?? 0);

  async function handleCancel() {
    const isSure = await confirm({
      title: t('premium.cancelQuestion'),
      message: t('premium.cancelWarning'),
      confirmLabel: t('premium.cancel'),
      cancelLabel: t('premium.keep'),
    });
    if (isSure) cancel.mutate();
  }

  function handleRestored({ subscription: found }: BillingStatus) {
    const isRunning = found !== null && new Date(found.periodEnd) > new Date();
    showToast({ message: t(isRunning ? 'premium.restored' : 'premium.nothingToRestore') });
  }

  return (
    <View style={styles.card}>
      <AppText variant="heading" role="heading">
        {t('common:credits.premium')}
      </AppText>
      <AppText variant="small" style={styles.benefits}>
        {t('premium.benefits', { credits: PREMIUM_CREDITS })}
      </AppText>
      {me.plan === 'premium' && isKnown && (
        <AppText variant="label">{t(renews ? 'premium.renews' : 'premium.ends', { date })}</AppText>
      )}
      {renews && (
        <Button
          variant="soft"
          label={t('premium.cancel')}
          loading={cancel.isPending}
          onPress={handleCancel}
        />
      )}
      {isKnown && !renews && plan && (
        <Button
          label={t('premium.subscribe')}
          loading={subscribe.isPending}
          onPress={() => subscribe.mutate()}
        />
      )}
      <Button
        small
        variant="plain"
        label={t('premium.restore')}
        loading={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: handleRestored })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { marginBottom: space.xs },
  card: {
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
});
