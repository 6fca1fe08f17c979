import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS, type PostDetail } from '#contract';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Field } from '../components/common/Field';
import { OnlineButton } from '../components/common/OnlineButton';
import { Screen } from '../components/common/Screen';
import { OutfitPreview, PhotoPreview, TryOnPreview } from '../components/post/DraftPreview';
import { UploadState } from '../components/setCard/UploadState';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePublishPost } from '../hooks/usePosts';
import { useSourcePicture } from '../hooks/useSourcePicture';
import { useTextRoom } from '../hooks/useTextRoom';
import { haptics } from '../services/haptics';
import { showToast } from '../services/notices';

type Params = { gallery: 'style'; picture: string } | { gallery: 'tryon' | 'outfits'; refId: string };

export function ComposePostScreen({ route: { params } }: StaticScreenProps<Params>) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const photo = useSourcePicture(params.gallery === 'style' ? params.picture : undefined);
  const publish = usePublishPost();
  const [caption, setCaption] = useState('');
  const room = useTextRoom(caption, TEXT_LIMITS.caption);
  const gallery = t(`gallery.name.${params.gallery}`);
  const content =
    params.gallery === 'style' ? photo.url && { gallery: params.gallery, mediaUrl: photo.url } : params;

  const leave = useLeaveGuard(caption.trim() !== '');

  function handlePosted({ id }: PostDetail) {
    haptics.success();
    leave();
    const view = { label: t('compose.view'), onPress: () => navigation.navigate('Post', { id }) };
    showToast({ message: t('compose.posted'), action: view });
  }

  const footer = (
    <OnlineButton
      label={t('compose.post')}
      disabled={Boolean(room.error ?? photo.error)}
      loading={photo.isPending || publish.isPending}
      onPress={() => content && publish.mutate({ ...content, caption }, { onSuccess: handlePosted })}
    />
  );

  return (
    <Screen scroll header={<BackHeader title={t('compose.title')} />} footer={footer}>
      {params.gallery === 'style' && (
        <PhotoPreview url={photo.url ?? photo.preview} thumbhash={photo.result?.thumbhash} />
      )}
      {params.gallery === 'tryon' && <TryOnPreview id={params.refId} />}
      {params.gallery === 'outfits' && <OutfitPreview id={params.refId} />}
      <UploadState picture={photo} />
      <Field
        multiline
        label={t('compose.caption')}
        placeholder={t('compose.captionHint')}
        value={caption}
        onChangeText={setCaption}
        {...room}
      />
      <AppText variant="small" color="muted">
        {t('compose.audience', { gallery })}
      </AppText>
    </Screen>
  );
}
