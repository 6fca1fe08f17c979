import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { FullFigure } from '../common/FullFigure';
import { WorkingVeil } from '../common/WorkingVeil';
import { Slot } from './Slot';

type Props = { isWorking: boolean };

export function BodySlot({ isWorking }: Props) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { bodyPhotoUrl } = useMe();

  return (
    <Slot
      title={t('you.title')}
      label={t(bodyPhotoUrl ? 'you.change' : 'you.unlock')}
      prompt={bodyPhotoUrl ? undefined : { icon: 'lock', text: t('you.unlock') }}
      disabled={isWorking}
      onPress={() => navigation.navigate('BodyPhoto')}
    >
      <FullFigure url={bodyPhotoUrl} size="thumb" />
      {isWorking && <WorkingVeil />}
    </Slot>
  );
}
