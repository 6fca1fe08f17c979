import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import bodyGuide from '../../../assets/bodyGuide.svg';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { usePhotoDrop } from '../../hooks/usePhotoDrop';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { haptics } from '../../services/haptics';
import { colors, radius, space } from '../../styles/theme';
import type { PhotoOrigin } from '../../types/photo';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Picture } from '../common/Picture';
import { Screen } from '../common/Screen';
import { WorkingVeil } from '../common/WorkingVeil';
import { Tip } from './Tip';

type Props = { header: ReactNode; onAccepted: () => void };

const TIPS = { pose: 'accessibility', clothes: 'checkroom', light: 'wb-sunny', privacy: 'lock' } as const;

/** Takes a body photo and has it checked. A refused photo leaves the earlier one in place. */
export function BodyPhotoStep({ header, onAccepted }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const isOnline = useIsOnline();
  const { bodyPhotoUrl } = useMe();
  const updateMe = useUpdateMe({ inlineError: true });
  const pickPhoto = usePickPhoto();
  const upload = usePhotoUpload(({ url }) => updateMe.mutateAsync({ bodyPhotoUrl: url }), {
    inlineError: true,
    onSuccess: () => {
      haptics.success();
      onAccepted();
    },
  });
  const isDropTarget = usePhotoDrop(!upload.isPending, upload.start);

  async function handlePick(origin: PhotoOrigin) {
    const photo = await pickPhoto(origin);
    if (photo) upload.start(photo);
  }

  // A refused photo is shown from the server, since a browser may be unable to draw the file itself.
  const refusedUrl =
    upload.error && upload.error === updateMe.error ? updateMe.variables?.bodyPhotoUrl : undefined;
  const shownUrl = refusedUrl ?? upload.photo?.uri ?? bodyPhotoUrl;
  const isBlocked = upload.isPending || !isOnline;

  const progress =
    upload.progress < 1 ? t('uploading', { percent: Math.round(upload.progress * 100) }) : t('body.checking');

  const footer = (
    <>
      <ErrorNotice error={upload.error} onRetry={upload.retry} />
      <Button
        icon="photo-camera"
        label={t('common:photo.camera')}
        disabled={isBlocked}
        onPress={() => void handlePick('camera')}
      />
      <Button
        variant="secondary"
        icon="photo-library"
        label={t('common:photo.library')}
        disabled={isBlocked}
        onPress={() => void handlePick('library')}
      />
    </>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <View
        role="img"
        aria-label={t(shownUrl ? 'body.title' : 'body.guide')}
        style={[styles.frame, isDropTarget && styles.target]}
      >
        {shownUrl ? (
          <Picture url={shownUrl} size="medium" fit="contain" style={StyleSheet.absoluteFill} />
        ) : (
          <Image source={bodyGuide} contentFit="contain" accessibilityLabel="" style={styles.guide} />
        )}
        {upload.isPending && <WorkingVeil text={progress} />}
      </View>
      <View style={styles.tips}>
        {(Object.keys(TIPS) as (keyof typeof TIPS)[]).map((tip) => (
          <Tip key={tip} icon={TIPS[tip]} text={t(`body.tips.${tip}`)} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  target: { backgroundColor: colors.accentSoft },
  guide: { position: 'absolute', inset: space.md },
  tips: { gap: space.sm },
});
