import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CardPicture, TryOn } from '#contract';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { LookTile } from '../components/tryOn/LookTile';
import { useTryOns } from '../hooks/useTryOns';

export function PickLookScreen({ route }: StaticScreenProps<{ purpose: 'post' | CardPicture }>) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const looks = useTryOns();
  const { purpose } = route.params;

  const handlePick = ({ id, resultUrl }: TryOn) =>
    navigation.dispatch(
      purpose === 'post'
        ? StackActions.replace('ComposePost', { gallery: 'tryon', refId: id })
        : StackActions.replace('FramePicture', { slot: purpose, picture: resultUrl }),
    );

  const tryOn = {
    label: t('pick.tryOn'),
    onPress: () => navigation.navigate('Home', { screen: 'TryOn' }, { pop: true }),
  };

  return (
    <Screen header={<BackHeader title={t('pick.look')} />}>
      <PagedGrid
        list={looks}
        empty={
          <EmptyState
            icon="auto-fix-high"
            title={t('pick.noLooks')}
            message={t('pick.noLooksHint')}
            action={tryOn}
          />
        }
        renderItem={(look) => (
          <LookTile tryOn={look} onPress={() => handlePick(look)} onLongPress={() => handlePick(look)} />
        )}
      />
    </Screen>
  );
}
