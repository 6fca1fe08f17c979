import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quote } from '#contract';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useMe } from '../../hooks/useMe';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

type Props = { isReady: boolean; onGenerate: () => void };

/** The main button with its cost. Where something else must come first, the button leads there. */
export function GenerateButton({ isReady, onGenerate }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const me = useMe();
  const { credits, usesFreeTry } = quote('tryon', me);
  const isShort = credits > me.credits;

  function renderButton() {
    if (!isOnline)
      return (
        <Button disabled icon="cloud-off" label={t('common:offline.needsConnection')} onPress={onGenerate} />
      );
    if (!me.bodyPhotoUrl)
      return (
        <Button icon="add-a-photo" label={t('you.add')} onPress={() => navigation.navigate('BodyPhoto')} />
      );
    if (isShort)
      return (
        <Button icon="toll" label={t('cost.getCredits')} onPress={() => navigation.navigate('Credits')} />
      );
    return <Button disabled={!isReady} icon="auto-fix-high" label={t('generate')} onPress={onGenerate} />;
  }

  function describeCost() {
    if (usesFreeTry)
      return me.freeTryOnsLeft > 1 ? t('cost.freeTry', { left: me.freeTryOnsLeft }) : t('cost.lastFreeTry');
    if (credits === 0) return t('cost.premium');
    return isShort ? t('cost.short', { credits, balance: me.credits }) : t('cost.credits', { credits });
  }

  return (
    <View style={styles.block}>
      {renderButton()}
      <AppText variant="caption" color="muted" centered>
        {describeCost()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
