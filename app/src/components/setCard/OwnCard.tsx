import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_PICTURES, type CardPicture, type Gallery, type SetCard, type Stats } from '#contract';
import { useNews } from '../../hooks/useActivity';
import { useRefreshCredits } from '../../hooks/usePaidAction';
import { holdPhoto } from '../../services/heldPhotos';
import { radius } from '../../styles/theme';
import type { LocalPhoto } from '../../types/photo';
import { AddButton } from '../common/AddButton';
import { Button } from '../common/Button';
import { CreditBadge } from '../common/CreditBadge';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { CardIdentity } from './CardIdentity';
import { CardPictureSheet } from './CardPictureSheet';
import { CardView } from './CardView';
import { CoverButton } from './CoverButton';
import { EditProfileSheet } from './EditProfileSheet';
import { EmptyGallery } from './EmptyGallery';
import { NewPostSheet } from './NewPostSheet';
import { ShareCardOptions } from './ShareCardOptions';

type Props = {
  card: SetCard;
  onRefresh: () => Promise<unknown>;
  /** The first button of the top bar. */ leading: ReactNode;
};

export function OwnCard({ card, onRefresh, leading }: Props) {
  const { t } = useTranslation(['setCard', 'common']);
  const navigation = useNavigation();
  const refreshCredits = useRefreshCredits();
  const { activity, buddyRequests } = useNews();
  const news = activity + buddyRequests;
  const [chosen, setChosen] = useState<Gallery>();
  const gallery = chosen ?? card.latestGallery ?? 'style';
  const [sheet, setSheet] = useState<CardPicture | 'edit' | 'share' | 'post'>();

  const sheetProps = (name: typeof sheet) => ({
    visible: sheet === name,
    onClose: () => setSheet((open) => (open === name ? undefined : open)),
  });

  function handleRefresh() {
    refreshCredits();
    return onRefresh();
  }

  function handleOpenStat(stat: keyof Stats) {
    if (stat === 'outfits') navigation.navigate('Outfits');
    else if (stat === 'buddies') navigation.navigate('Buddies');
    else navigation.navigate('Brands', { handle: card.user.handle });
  }

  function handlePostPhoto(photo: LocalPhoto) {
    setChosen('style');
    navigation.navigate('ComposePost', { gallery: 'style', picture: holdPhoto(photo) });
  }

  function handleStartPost(kind: Gallery) {
    setSheet(kind === 'style' ? 'post' : undefined);
    setChosen(kind);
    if (kind === 'tryon') navigation.navigate('PickLook', { purpose: 'post' });
    if (kind === 'outfits') navigation.navigate('PostOutfit');
  }

  const bell = (
    <CoverButton
      icon="notifications-none"
      label={news > 0 ? t('card.activityNew', { amount: news }) : t('activity.title')}
      hasNews={news > 0}
      onPress={() => navigation.navigate('Activity')}
    />
  );

  const actions = (
    <>
      <Button small variant="secondary" label={t('common:actions.edit')} onPress={() => setSheet('edit')} />
      <IconButton
        icon="ios-share"
        label={t('share.title')}
        fill="tile"
        onPress={() => setSheet('share')}
        style={styles.square}
      />
    </>
  );

  return (
    <>
      <CardView
        card={card}
        onRefresh={handleRefresh}
        gallery={gallery}
        onSelectGallery={setChosen}
        bar={{
          leading: (
            <>
              {leading}
              {bell}
            </>
          ),
          trailing: <CreditBadge balanceOnly />,
        }}
        coverAction={
          <CoverButton icon="photo-camera" label={t('cover.change')} onPress={() => setSheet('cover')} />
        }
        identity={
          <CardIdentity
            card={card}
            actions={actions}
            onChangeAvatar={() => setSheet('avatar')}
            onOpenStat={handleOpenStat}
          />
        }
        empty={<EmptyGallery gallery={gallery} onPost={() => handleStartPost(gallery)} />}
        floating={<AddButton label={t('compose.title')} onPress={() => setSheet('post')} />}
      />
      {CARD_PICTURES.map((slot) => (
        <CardPictureSheet key={slot} slot={slot} {...sheetProps(slot)} />
      ))}
      <EditProfileSheet {...sheetProps('edit')} onChangePicture={setSheet} />
      <NewPostSheet {...sheetProps('post')} onPhoto={handlePostPhoto} onOther={handleStartPost} />
      <Sheet {...sheetProps('share')} title={t('share.title')}>
        <ShareCardOptions card={card} onShared={() => setSheet(undefined)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: radius.md },
});
