import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OutfitGrid } from '../components/closet/OutfitGrid';
import { ADD_BUTTON_SPACE, AddButton } from '../components/common/AddButton';
import { BackHeader } from '../components/common/BackHeader';
import { Screen } from '../components/common/Screen';
import { useOutfits } from '../hooks/useOutfits';

export function OutfitsScreen() {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const { items } = useOutfits();

  return (
    <Screen header={<BackHeader title={t('outfits.title')} />}>
      <OutfitGrid onPick={({ id }) => navigation.navigate('Outfit', { id })} bottomSpace={ADD_BUTTON_SPACE} />
      {items.length > 0 && (
        <AddButton label={t('outfits.build')} onPress={() => navigation.navigate('OutfitBuilder')} />
      )}
    </Screen>
  );
}
