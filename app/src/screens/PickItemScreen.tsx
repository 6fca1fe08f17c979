import { useTranslation } from 'react-i18next';
import { ItemGrid } from '../components/closet/ItemGrid';
import { useAddPiece } from '../components/closet/useAddPiece';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useOpenTryOn } from '../hooks/useOpenTryOn';

export function PickItemScreen() {
  const { t } = useTranslation(['tryOn', 'closet']);
  const addPiece = useAddPiece();

  const openTryOn = useOpenTryOn();

  return (
    <Screen header={<BackHeader title={t('source.item')} />}>
      <ItemGrid
        onPick={({ id }) => openTryOn('item', id)}
        empty={<EmptyState icon="checkroom" title={t('closet:grid.empty')} action={addPiece.action} />}
      />
      {addPiece.sheet}
    </Screen>
  );
}
