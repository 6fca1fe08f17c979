import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Screen } from '../components/common/Screen';
import { ComparedLook } from '../components/tryOn/ComparedLook';
import { useZoom } from '../hooks/useZoom';
import { space } from '../styles/theme';

export function CompareLooksScreen({ route }: StaticScreenProps<{ first: string; second: string }>) {
  const { t } = useTranslation('tryOn');
  const zoom = useZoom();

  return (
    <Screen scroll header={<BackHeader title={t('compare.title')} />}>
      <View style={styles.pair}>
        <ComparedLook id={route.params.first} zoom={zoom} />
        <ComparedLook id={route.params.second} zoom={zoom} />
      </View>
      <AppText variant="caption" color="muted" centered>
        {t('compare.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.sm } });
