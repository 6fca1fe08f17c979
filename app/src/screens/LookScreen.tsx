import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { LookView } from '../components/tryOn/LookView';
import { useTryOn } from '../hooks/useTryOns';
import { errorStatus } from '../services/errors';

export function LookScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation(['tryOn', 'errors']);
  const query = useTryOn(route.params.id);
  const tryOn = errorStatus(query.error) === 404 ? undefined : query.data;

  if (tryOn?.resultUrl) return <LookView key={tryOn.id} look={{ ...tryOn, resultUrl: tryOn.resultUrl }} />;
  return (
    <Screen header={<BackHeader title={t('look.title')} />}>
      {tryOn ? (
        <EmptyState icon="hide-image" title={t('errors:try_on_not_done')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
