import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteButton } from '../components/buddies/InviteButton';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Notice } from '../components/common/Notice';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { Balance } from '../components/credits/Balance';
import { CreditPack } from '../components/credits/CreditPack';
import { LedgerRow } from '../components/credits/LedgerRow';
import { PremiumCard } from '../components/credits/PremiumCard';
import { useBillingPlans, useLedger } from '../hooks/useBilling';
import { space } from '../styles/theme';

export function CreditsScreen() {
  const { t } = useTranslation('account');
  const ledger = useLedger();
  const plans = useBillingPlans();
  const packs = plans?.filter((plan) => plan.kind === 'pack') ?? [];

  const header = (
    <View style={styles.header}>
      <Balance />
      <PremiumCard plan={plans?.find((plan) => plan.kind === 'subscription')} />
      {packs.length > 0 && (
        <>
          <AppText variant="strong" role="heading">
            {t('packs.title')}
          </AppText>
          <View style={styles.packs}>
            {packs.map((pack) => (
              <CreditPack key={pack.id} pack={pack} />
            ))}
          </View>
        </>
      )}
      {plans && <Notice tone="info" message={t(plans.length > 0 ? 'billing.free' : 'billing.off')} />}
      <View style={styles.invite}>
        <InviteButton />
      </View>
      <AppText variant="strong" role="heading">
        {t('ledger.title')}
      </AppText>
    </View>
  );

  return (
    <Screen header={<BackHeader title={t('settings.links.Credits')} />}>
      <PagedGrid
        columns={1}
        list={ledger}
        header={header}
        empty={null}
        renderItem={(entry) => <LedgerRow entry={entry} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  invite: { gap: space.sm },
  packs: { flexDirection: 'row', gap: space.sm },
});
