import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canMakeOutfit, type Occasion, type Suggestions } from '#contract';
import { OccasionPills } from '../components/closet/OccasionPills';
import { useAddPiece } from '../components/closet/useAddPiece';
import { AppText } from '../components/common/AppText';
import { CostNote } from '../components/common/CostNote';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { OnlineButton } from '../components/common/OnlineButton';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { SuggestionCard } from '../components/stylist/SuggestionCard';
import { useItems } from '../hooks/useItems';
import { useKept } from '../hooks/useKept';
import { usePaidAction } from '../hooks/usePaidAction';
import { space } from '../styles/theme';

export function StylistScreen() {
  const { t } = useTranslation(['closet', 'common', 'errors']);
  const addPiece = useAddPiece();
  const { items, query } = useItems();
  // They are paid for, so neither a restart nor a failed request takes them off the screen.
  const [suggestions, setSuggestions] = useKept<Suggestions>('suggestions');
  const [occasion, setOccasion] = useState<Occasion>(suggestions?.outfits[0]?.occasion ?? 'casual');
  const generate = usePaidAction<{ occasion: Occasion }, Suggestions>('/stylist', {
    onSuccess: setSuggestions,
  });
  const isOwned = (itemId: string) => items.some(({ id }) => id === itemId);
  const outfits = suggestions?.outfits.filter(({ itemIds }) => itemIds.every(isOwned)) ?? [];
  const lacksPieces = query.isSuccess && !canMakeOutfit(items);

  return (
    <Screen scroll header={<TabHeader title={t('common:tabs.Stylist')} />}>
      <AppText variant="strong" role="heading">
        {t('stylist.question')}
      </AppText>
      <OccasionPills value={occasion} onChange={setOccasion} />
      <View style={styles.generate}>
        <OnlineButton
          icon="auto-awesome"
          label={t('stylist.generate')}
          disabled={lacksPieces}
          loading={generate.isPending}
          onPress={() => generate.mutate({ occasion })}
        />
        <CostNote action="stylist" />
      </View>
      {lacksPieces && (
        <Notice tone="info" message={t('errors:no_outfit_possible')} action={addPiece.action} />
      )}
      {!lacksPieces && outfits.length === 0 && (
        <EmptyState icon="style" title={t('stylist.intro')} message={t('stylist.introHint')} />
      )}
      {outfits.length > 0 && suggestions?.shortfall && (
        <Notice tone="info" message={t(`stylist.${suggestions.shortfall}`)} />
      )}
      {outfits.map((suggestion) => (
        <SuggestionCard key={suggestion.itemIds.join()} suggestion={suggestion} />
      ))}
      {addPiece.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ generate: { gap: space.sm } });
