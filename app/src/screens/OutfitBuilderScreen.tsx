import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitsLimit, OUTFIT_MAX_ITEMS, TEXT_LIMITS, type Item, type Occasion } from '#contract';
import { ItemGrid } from '../components/closet/ItemGrid';
import { OccasionPills } from '../components/closet/OccasionPills';
import { useAddPiece } from '../components/closet/useAddPiece';
import { BackHeader } from '../components/common/BackHeader';
import { Collage } from '../components/common/Collage';
import { EmptyState } from '../components/common/EmptyState';
import { Field } from '../components/common/Field';
import { OnlineButton } from '../components/common/OnlineButton';
import { Screen } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useSaveOutfit } from '../hooks/useOutfits';
import { showToast } from '../services/notices';
import { space } from '../styles/theme';

export function OutfitBuilderScreen() {
  const { t } = useTranslation(['closet', 'common']);
  const addPiece = useAddPiece();
  const save = useSaveOutfit();
  const [chosen, setChosen] = useState<Item[]>([]);
  const [isNaming, setNaming] = useState(false);
  const [name, setName] = useState('');
  const [occasion, setOccasion] = useState<Occasion>();
  const leave = useLeaveGuard(chosen.length > 0);
  const itemIds = chosen.map(({ id }) => id);
  const nameError = fitsLimit(name.trim(), TEXT_LIMITS.name)
    ? undefined
    : t('form.tooLong', { limit: TEXT_LIMITS.name });

  function handlePick(item: Item) {
    if (itemIds.includes(item.id)) setChosen(chosen.filter(({ id }) => id !== item.id));
    else if (chosen.length < OUTFIT_MAX_ITEMS) setChosen([...chosen, item]);
    else showToast({ message: t('builder.full', { limit: OUTFIT_MAX_ITEMS }) });
  }

  const handleSave = () =>
    save.mutate({ name: name.trim() || t('builder.defaultName'), itemIds, occasion }, { onSuccess: leave });

  const footer = (
    <View style={styles.footer}>
      {chosen.length > 0 && <Collage pieces={chosen} style={styles.preview} />}
      <OnlineButton
        label={t(chosen.length > 0 ? 'builder.next' : 'builder.pick')}
        disabled={chosen.length === 0}
        onPress={() => setNaming(true)}
        style={styles.next}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title={t('outfits.build')} />} footer={footer}>
      <ItemGrid
        onPick={handlePick}
        selectedIds={itemIds}
        empty={<EmptyState icon="checkroom" title={t('grid.empty')} action={addPiece.action} />}
      />
      <Sheet visible={isNaming} onClose={() => setNaming(false)} title={t('stylist.save')}>
        <Field
          inSheet
          label={t('builder.name')}
          placeholder={t('builder.defaultName')}
          value={name}
          onChangeText={setName}
          error={nameError}
        />
        <OccasionPills
          value={occasion}
          onChange={(next) => setOccasion(next === occasion ? undefined : next)}
        />
        <OnlineButton
          label={t('common:actions.save')}
          loading={save.isPending}
          disabled={nameError !== undefined}
          onPress={handleSave}
        />
      </Sheet>
      {addPiece.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  preview: { width: 60 },
  next: { flex: 1 },
});
