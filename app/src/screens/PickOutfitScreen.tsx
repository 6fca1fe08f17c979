import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OutfitGrid } from '../components/closet/OutfitGrid';
import { BackHeader } from '../components/common/BackHeader';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useOpenTryOn } from '../hooks/useOpenTryOn';

export function PickOutfitScreen() {
  const { t } = useTranslation(['tryOn', 'closet']);
  const navigation = useNavigation();

  const openTryOn = useOpenTryOn();

  const build = (
    <IconButton
      icon="add"
      label={t('closet:outfits.build')}
      onPress={() => navigation.navigate('OutfitBuilder')}
    />
  );

  return (
    <Screen header={<BackHeader title={t('source.outfit')} actions={build} />}>
      <OutfitGrid onPick={({ id }) => openTryOn('outfit', id)} />
    </Screen>
  );
}
