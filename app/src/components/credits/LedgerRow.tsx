import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CreditTx } from '#contract';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';

type Props = { entry: CreditTx };

export function LedgerRow({ entry: { reason, delta, createdAt } }: Props) {
  const { t, i18n } = useTranslation('account');
  const isFreeTryBack = reason === 'refund' && delta === 0;

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <AppText>{t(isFreeTryBack ? 'ledger.freeTryBack' : `ledger.reasons.${reason}`)}</AppText>
        <AppText variant="caption" color="muted">
          {new Date(createdAt).toLocaleString(i18n.language, { dateStyle: 'medium', timeStyle: 'short' })}
        </AppText>
      </View>
      {!isFreeTryBack && (
        <AppText variant="strong" color={delta < 0 ? 'muted' : 'ink'}>
          {delta.toLocaleString(i18n.language, { signDisplay: 'always' })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
});
