import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/common/BackHeader';
import { Screen } from '../components/common/Screen';

export function PickItemScreen() {
  const { t } = useTranslation('tryOn');
  return <Screen header={<BackHeader title={t('source.item')} />} />;
}
