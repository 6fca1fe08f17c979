import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardPage } from '../components/setCard/CardPage';

export function MemberCardScreen({ route }: StaticScreenProps<{ handle: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A link may have been typed by hand.
  const handle = route.params.handle.toLowerCase().replace(/^@/, '');
  return (
    <CardPage
      handle={handle}
      leading={{ icon: 'arrow-back', label: t('actions.back'), onPress: () => navigation.goBack() }}
    />
  );
}
