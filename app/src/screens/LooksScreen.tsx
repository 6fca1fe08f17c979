import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { HeaderBar } from '../components/common/HeaderBar';
import { IconButton } from '../components/common/IconButton';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { LookTile } from '../components/tryOn/LookTile';
import { useDismissKey } from '../hooks/useDismissKey';
import { trimHistory, useDeleteTryOns, useTryOns } from '../hooks/useTryOns';
import { haptics } from '../services/haptics';
import { space } from '../styles/theme';

export function LooksScreen({ route }: StaticScreenProps<{ select?: string } | undefined>) {
  const { t } = useTranslation(['tryOn', 'common']);
  const navigation = useNavigation();
  const client = useQueryClient();
  const list = useTryOns();
  const deleteTryOns = useDeleteTryOns();
  const [selection, setSelection] = useState(route.params?.select ? [route.params.select] : null);
  useDismissKey(useIsFocused() && selection !== null, () => setSelection(null));
  useEffect(() => () => trimHistory(client), [client]);

  const selected = selection?.filter((id) => list.items.some((tryOn) => tryOn.id === id)) ?? [];

  function handleToggle(id: string) {
    haptics.select();
    setSelection(selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id]);
  }

  function handleDelete() {
    deleteTryOns(selected);
    setSelection(null);
  }

  const header = selection ? (
    <HeaderBar
      title={t('history.selected', { count: selected.length })}
      leading={
        <IconButton icon="close" label={t('common:actions.cancel')} onPress={() => setSelection(null)} />
      }
    />
  ) : (
    <BackHeader
      title={t('history.title')}
      actions={
        <IconButton icon="link" label={t('links.title')} onPress={() => navigation.navigate('SharedLinks')} />
      }
    />
  );

  const footer = selection ? (
    <View style={styles.buttons}>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t('common:actions.delete')}
        disabled={selected.length === 0}
        onPress={handleDelete}
      />
      <Button
        icon="compare"
        label={t(selected.length === 2 ? 'compare.title' : 'compare.pickTwo')}
        disabled={selected.length !== 2}
        onPress={() => navigation.navigate('CompareLooks', { first: selected[0], second: selected[1] })}
        style={styles.grow}
      />
    </View>
  ) : (
    list.items.length > 0 && (
      <Button
        variant="secondary"
        icon="checklist"
        label={t('history.select')}
        onPress={() => setSelection([])}
      />
    )
  );

  return (
    <Screen header={header} footer={footer}>
      <PagedGrid
        list={list}
        empty={
          <EmptyState
            icon="auto-fix-high"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        renderItem={(tryOn) => (
          <LookTile
            tryOn={tryOn}
            selected={selection?.includes(tryOn.id)}
            onPress={() =>
              selection ? handleToggle(tryOn.id) : navigation.navigate('Look', { id: tryOn.id })
            }
            onLongPress={() => handleToggle(tryOn.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm }, grow: { flex: 1 } });
