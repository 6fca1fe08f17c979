import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canMakeOutfit, type Occasion, type Suggestions } from '#contract';
import { OccasionPills } from '../components/closet/OccasionPills';
import { OnlineButton } from '../components/closet/OnlineButton';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { CostNote } from '../components/stylist/CostNote';
import { SuggestionCard } from '../components/stylist/SuggestionCard';
import { useItems } from '../hooks/useItems';
import { usePaidAction } from '../hooks/usePaidAction';
import { space } from '../styles/theme';

export function StylistScreen() {
  const { t } = useTranslation(['closet', 'common', 'errors']);
  const navigation = useNavigation();
  const { items, query } = useItems();
  const [occasion, setOccasion] = useState<Occasion>('casual');
  // Kept apart from the request, so that a failed one does not take paid outfits off the screen.
  const [suggestions, setSuggestions] = useState<Suggestions>();
  const generate = usePaidAction<{ occasion: Occasion }, Suggestions>('/stylist', {
    onSuccess: setSuggestions,
  });
  const lacksPieces = query.isSuccess && !canMakeOutfit(items);
  const toCloset = {
    label: t('add.title'),
    onPress: () => navigation.navigate('Home', { screen: 'Closet' }),
  };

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
      {lacksPieces && <Notice tone="info" message={t('errors:no_outfit_possible')} action={toCloset} />}
      {!lacksPieces && !suggestions && (
        <EmptyState icon="style" title={t('stylist.intro')} message={t('stylist.introHint')} />
      )}
      {suggestions?.shortfall && <Notice tone="info" message={t(`stylist.${suggestions.shortfall}`)} />}
      {suggestions?.outfits.map((suggestion) => (
        <SuggestionCard key={suggestion.itemIds.join()} suggestion={suggestion} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ generate: { gap: space.sm } });
