import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COSTS } from '#contract';
import { useMe } from '../../hooks/useMe';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';

export function Balance() {
  const { t } = useTranslation('account');
  const { credits, freeTryOnsLeft, plan } = useMe();

  return (
    <View style={styles.balance}>
      <AppText variant="display">{t('balance.credits', { count: credits })}</AppText>
      {plan === 'free' && freeTryOnsLeft > 0 && (
        <AppText variant="label">{t('balance.freeTryOns', { count: freeTryOnsLeft })}</AppText>
      )}
      {plan === 'free' && (
        <AppText variant="small" color="muted">
          {t('balance.costs', COSTS)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { gap: space.xs },
});
