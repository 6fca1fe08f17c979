import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClosetTools } from '../components/closet/ClosetTools';
import { ItemGrid } from '../components/closet/ItemGrid';
import { useAddPiece } from '../components/closet/useAddPiece';
import { ADD_BUTTON_SPACE, AddButton } from '../components/common/AddButton';
import { EmptyState } from '../components/common/EmptyState';
import { OnlineButton } from '../components/common/OnlineButton';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { useItems } from '../hooks/useItems';
import { useOfflinePictures } from '../hooks/useOfflinePictures';
import { space } from '../styles/theme';

export function ClosetScreen() {
  const { t } = useTranslation(['closet', 'common']);
  const navigation = useNavigation();

  const { items } = useItems();
  const addPiece = useAddPiece();
  useOfflinePictures(items);

  return (
    <Screen header={<TabHeader title={t('common:tabs.Closet')} />}>
      <ItemGrid
        onPick={({ id }) => navigation.navigate('Item', { id })}
        header={<ClosetTools />}
        empty={
          <EmptyState icon="checkroom" title={t('grid.empty')} message={t('grid.emptyHint')}>
            <OnlineButton icon="photo-camera" {...addPiece.action} style={styles.first} />
          </EmptyState>
        }
        bottomSpace={ADD_BUTTON_SPACE}
      />
      {items.length > 0 && <AddButton {...addPiece.action} />}
      {addPiece.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ first: { marginTop: space.md } });
