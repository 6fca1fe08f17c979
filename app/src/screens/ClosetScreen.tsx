import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_SPACE, AddButton } from '../components/closet/AddButton';
import { ClosetTools } from '../components/closet/ClosetTools';
import { ItemGrid } from '../components/closet/ItemGrid';
import { OnlineButton } from '../components/closet/OnlineButton';
import { EmptyState } from '../components/common/EmptyState';
import { PhotoSourceSheet } from '../components/common/PhotoSourceSheet';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { useIsOnline } from '../contexts/ConnectionContext';
import { useItems } from '../hooks/useItems';
import { useOfflinePictures } from '../hooks/useOfflinePictures';
import { showToast } from '../services/notices';
import { space } from '../styles/theme';

export function ClosetScreen() {
  const { t } = useTranslation(['closet', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { items } = useItems();
  const [isAdding, setAdding] = useState(false);
  useOfflinePictures(items);

  function handleAdd() {
    if (isOnline) setAdding(true);
    else showToast({ message: t('common:offline.needsConnection') });
  }

  return (
    <Screen header={<TabHeader title={t('common:tabs.Closet')} />}>
      <ItemGrid
        onPick={({ id }) => navigation.navigate('Item', { id })}
        header={<ClosetTools />}
        empty={
          <EmptyState icon="checkroom" title={t('grid.empty')} message={t('grid.emptyHint')}>
            <OnlineButton
              icon="photo-camera"
              label={t('add.title')}
              onPress={handleAdd}
              style={styles.first}
            />
          </EmptyState>
        }
        bottomSpace={ADD_BUTTON_SPACE}
      />
      {items.length > 0 && <AddButton label={t('add.title')} onPress={handleAdd} />}
      <PhotoSourceSheet
        visible={isAdding}
        onClose={() => setAdding(false)}
        title={t('add.title')}
        onPicked={({ uri, mimeType }) => navigation.navigate('NewItem', { uri, mimeType })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ first: { marginTop: space.md } });
