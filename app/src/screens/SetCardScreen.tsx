import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardPage } from '../components/setCard/CardPage';
import { useMe } from '../hooks/useMe';

export function SetCardScreen() {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  return (
    <CardPage
      handle={useMe().handle}
      leading={{
        icon: 'settings',
        label: t('card.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
