import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OutfitGrid } from '../components/closet/OutfitGrid';
import { BackHeader } from '../components/common/BackHeader';
import { Screen } from '../components/common/Screen';

export function PostOutfitScreen() {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();

  return (
    <Screen header={<BackHeader title={t('pick.outfit')} />}>
      <OutfitGrid
        onPick={({ id }) =>
          navigation.dispatch(StackActions.replace('ComposePost', { gallery: 'outfits', refId: id }))
        }
      />
    </Screen>
  );
}
