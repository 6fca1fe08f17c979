import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, matchesSearch, searchTerms, type Category, type Item } from '#contract';
import { useLanguage } from '../../contexts/LanguageContext';
import { useItems } from '../../hooks/useItems';
import { space } from '../../styles/theme';
import { EmptyState } from '../common/EmptyState';
import { Field } from '../common/Field';
import { PagedGrid } from '../common/PagedGrid';
import { Pill, PillRow } from '../common/Pill';
import { ItemTile } from './ItemTile';

type Props = {
  onPick: (item: Item) => void;
  /** Given, the tiles are checkboxes. */
  selectedIds?: string[];
  /** For a closet with nothing in it. */
  empty: ReactElement;
  /** Scrolls with the grid, above the search. */
  header?: ReactNode;
  bottomSpace?: number;
};

/** The member's closet, with its search and category filter. */
export function ItemGrid({ onPick, selectedIds, empty, header, bottomSpace }: Props) {
  const { t } = useTranslation(['closet', 'wardrobe']);
  const { language } = useLanguage();
  const { items, query } = useItems();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category>();

  const found = useMemo(() => {
    const terms = searchTerms(search, language);
    return items.filter((item) => matchesSearch(item, terms));
  }, [items, search, language]);
  const foundIn = (wanted?: Category) => (wanted ? found.filter((item) => item.category === wanted) : found);

  function handleShowAll() {
    setSearch('');
    setCategory(undefined);
  }

  const filters = (
    <>
      <View style={styles.search}>
        <Field
          hideLabel
          icon="search"
          label={t('grid.search')}
          placeholder={t('grid.searchHint')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <PillRow scroll>
        {[undefined, ...CATEGORIES].map((option) => (
          <Pill
            key={option ?? 'all'}
            role="tab"
            label={option ? t(`wardrobe:category.${option}`) : t('grid.all')}
            count={foundIn(option).length}
            selected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </PillRow>
    </>
  );
  const nothingFound = (
    <EmptyState
      icon="search-off"
      title={t('grid.nothingFound')}
      action={{ label: t('grid.showAll'), onPress: handleShowAll }}
    />
  );

  return (
    <PagedGrid
      list={{ items: foundIn(category), query }}
      renderItem={(item) => (
        <ItemTile item={item} selected={selectedIds?.includes(item.id)} onPress={() => onPick(item)} />
      )}
      header={
        <View style={styles.header}>
          {header}
          {items.length > 0 && filters}
        </View>
      }
      empty={items.length > 0 ? nothingFound : empty}
      bottomSpace={bottomSpace}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  search: { paddingHorizontal: space.lg },
});
