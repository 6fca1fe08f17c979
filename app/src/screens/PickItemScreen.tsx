import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Item } from '#contract';
import { ItemGrid } from '../components/closet/ItemGrid';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

export function PickItemScreen() {
  const { t } = useTranslation(['tryOn', 'closet']);
  const navigation = useNavigation();

  const handlePick = ({ id }: Item) =>
    navigation.navigate(
      'Home',
      { screen: 'TryOn', params: { garmentSource: 'item', garmentRef: id } },
      { pop: true },
    );
  const toCloset = {
    label: t('closet:add.title'),
    onPress: () => navigation.navigate('Home', { screen: 'Closet' }, { pop: true }),
  };

  return (
    <Screen header={<BackHeader title={t('source.item')} />}>
      <ItemGrid
        onPick={handlePick}
        empty={<EmptyState icon="checkroom" title={t('closet:grid.empty')} action={toCloset} />}
      />
    </Screen>
  );
}
