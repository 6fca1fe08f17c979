import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PieceRow } from '../components/closet/PieceRow';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { Collage } from '../components/common/Collage';
import { IconButton } from '../components/common/IconButton';
import { OnlineButton } from '../components/common/OnlineButton';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { useIsOnline } from '../contexts/ConnectionContext';
import { useOpenTryOn } from '../hooks/useOpenTryOn';
import { useDeleteOutfit, useOutfit } from '../hooks/useOutfits';
import { confirmDeletion } from '../services/notices';

export function OutfitScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation(['closet', 'common', 'wardrobe']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openTryOn = useOpenTryOn();
  const { outfit, query } = useOutfit(id);
  const remove = useDeleteOutfit();

  async function handleDelete() {
    if (await confirmDeletion(t('outfits.deleteTitle'), t('outfits.deleteMessage'))) {
      remove.mutate(id, { onSuccess: () => navigation.goBack() });
    }
  }

  if (!outfit)
    return <Screen header={<BackHeader />}>{remove.isIdle && <QueryFallback query={query} />}</Screen>;

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      label={t('common:actions.delete')}
      disabled={!isOnline || remove.isPending}
      onPress={() => void handleDelete()}
    />
  );

  return (
    <Screen
      scroll
      header={<BackHeader title={outfit.name} actions={deleteButton} />}
      footer={
        <OnlineButton
          icon="auto-fix-high"
          label={t('outfits.tryOn')}
          onPress={() => openTryOn('outfit', id)}
        />
      }
    >
      <Collage pieces={outfit.pieces} style={styles.collage} />
      {outfit.occasion && (
        <AppText variant="label" color="muted" centered>
          {t(`wardrobe:occasion.${outfit.occasion}`)}
        </AppText>
      )}
      {outfit.pieces.map((piece) => (
        <PieceRow key={piece.itemId} piece={piece} />
      ))}
      <Button
        variant="secondary"
        icon="forum"
        label={t('outfits.sendToRoom')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('SendToRoom', { refType: 'outfit', refId: id })}
      />
      <Button
        variant="secondary"
        icon="add-photo-alternate"
        label={t('outfits.post')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('ComposePost', { gallery: 'outfits', refId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ collage: { width: '70%', alignSelf: 'center' } });
