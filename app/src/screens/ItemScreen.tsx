import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ItemForm } from '../components/closet/ItemForm';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { OnlineButton } from '../components/common/OnlineButton';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { useIsOnline } from '../contexts/ConnectionContext';
import { useDeleteItem, useItems, useUpdateItem } from '../hooks/useItems';
import { useOpenTryOn } from '../hooks/useOpenTryOn';
import { useWardrobeNames } from '../hooks/useWardrobeNames';
import { confirmDeletion } from '../services/notices';

export function ItemScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation(['closet', 'common', 'errors']);
  const isOnline = useIsOnline();
  const openTryOn = useOpenTryOn();
  const { kindName } = useWardrobeNames();
  const { items, query } = useItems();
  const update = useUpdateItem(id);
  const remove = useDeleteItem();
  // A deleted item stays on screen while the screen slides away.
  const item = items.find((candidate) => candidate.id === id) ?? remove.variables;

  if (!item) {
    const isGone = query.isSuccess && !query.isFetching;
    return (
      <Screen header={<BackHeader />}>
        {isGone ? (
          <EmptyState icon="search-off" title={t('errors:not_found')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const handleDelete = async (leave: () => void) => {
    if (await confirmDeletion(t('item.deleteTitle'), t('item.deleteMessage'))) {
      remove.mutate(item, { onSuccess: leave });
    }
  };

  return (
    <ItemForm
      key={id}
      renderHeader={(leave) => (
        <BackHeader
          title={kindName(item)}
          actions={
            <IconButton
              icon="delete-outline"
              label={t('common:actions.delete')}
              disabled={!isOnline || remove.isPending}
              onPress={() => void handleDelete(leave)}
            />
          }
        />
      )}
      draft={item}
      onSave={update.mutate}
      isSaving={update.isPending}
    >
      <OnlineButton
        small
        variant="soft"
        icon="auto-fix-high"
        label={t('outfits.tryOn')}
        onPress={() => openTryOn('item', id)}
      />
    </ItemForm>
  );
}
