import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { BrandRow } from '../components/setCard/BrandRow';
import { useMe } from '../hooks/useMe';
import { useBrands } from '../hooks/useSetCard';

export function BrandsScreen({ route }: StaticScreenProps<{ handle: string }>) {
  const { t } = useTranslation('setCard');
  const brands = useBrands(route.params.handle);
  const isOwn = useMe().handle === route.params.handle;

  return (
    <Screen header={<BackHeader title={t('brands.title')} />}>
      <PagedGrid
        columns={1}
        list={brands}
        keyOf={({ brand }) => brand}
        empty={
          <EmptyState
            icon="sell"
            title={t('brands.empty')}
            message={isOwn ? t('brands.emptyHint') : undefined}
          />
        }
        renderItem={(tally) => <BrandRow tally={tally} mostPieces={brands.items[0].pieces} />}
      />
    </Screen>
  );
}
