import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quote } from '#contract';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useMe } from '../../hooks/useMe';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { CostNote } from '../common/CostNote';

type Props = { isReady: boolean; onGenerate: () => void };

/** The main button with its cost. Where something else must come first, the button leads there. */
export function GenerateButton({ isReady, onGenerate }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const me = useMe();
  const isShort = quote('tryon', me).credits > me.credits;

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

  return (
    <View style={styles.block}>
      {renderButton()}
      <CostNote action="tryon" />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
