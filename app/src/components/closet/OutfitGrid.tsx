import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Outfit } from '#contract';
import { useOutfits } from '../../hooks/useOutfits';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Collage } from '../common/Collage';
import { EmptyState } from '../common/EmptyState';
import { PagedGrid } from '../common/PagedGrid';
import { Touchable } from '../common/Touchable';

type Props = { onPick: (outfit: Outfit) => void; bottomSpace?: number };

export function OutfitGrid({ onPick, bottomSpace }: Props) {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const build = { label: t('outfits.build'), onPress: () => navigation.navigate('OutfitBuilder') };

  return (
    <PagedGrid
      list={useOutfits()}
      columns={2}
      renderItem={(outfit) => (
        <Touchable onPress={() => onPick(outfit)} style={styles.tile}>
          <Collage pieces={outfit.pieces} />
          <AppText variant="label" numberOfLines={1}>
            {outfit.name}
          </AppText>
        </Touchable>
      )}
      empty={
        <EmptyState icon="style" title={t('outfits.empty')} message={t('outfits.emptyHint')} action={build} />
      }
      bottomSpace={bottomSpace}
    />
  );
}

const styles = StyleSheet.create({ tile: { gap: space.xs, paddingBottom: space.xs } });
