import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PictureWatchContext } from '../../contexts/PictureWatchContext';
import { usePictureWatch } from '../../hooks/usePictureWatch';
import { useSaveLook } from '../../hooks/useSaveLook';
import { haptics } from '../../services/haptics';
import { captureView, downloadPicture } from '../../services/pictureFiles';
import { sharePicture } from '../../services/share';
import { space } from '../../styles/theme';
import type { Look, ShareForm } from '../../types/tryOn';
import { lookFileName } from '../../utils/lookFileName';
import { Button } from '../common/Button';
import { PicturesMissing } from '../common/PicturesMissing';
import { CARD_PIXEL_RATIO, cardSize, ShareCard } from './ShareCard';
import { ShareFormOption } from './ShareFormOption';

type Props = { look: Look };

/** The three forms in which a look leaves the app as a picture. */
export function ShareForms({ look }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const [form, setForm] = useState<ShareForm>('photo');
  const watch = usePictureWatch();
  const chosenCard = useRef<View>(null);
  const forms: ShareForm[] = look.beforeUrl ? ['photo', 'beforeAfter', 'story'] : ['photo', 'story'];
  const name = lookFileName(look, form);

  function makeFile() {
    if (form === 'photo' || !chosenCard.current) return downloadPicture(look.resultUrl, name);
    const { width, height } = cardSize(look, form);
    return captureView(chosenCard.current, {
      width: width * CARD_PIXEL_RATIO,
      height: height * CARD_PIXEL_RATIO,
    });
  }

  const save = useSaveLook();
  const share = useMutation({ mutationFn: async () => sharePicture(await makeFile(), name) });
  // The plain photo is the server's own file, so it waits for no drawing.
  const isReady = form === 'photo' || !(watch.isLoading || watch.hasFailed);

  function handleChoose(next: ShareForm) {
    haptics.select();
    setForm(next);
  }

  return (
    <>
      <View role="radiogroup" style={styles.row}>
        {forms.map((option) => (
          <ShareFormOption
            key={option}
            label={t(`share.${option}`)}
            size={cardSize(look, option)}
            selected={option === form}
            onPress={() => handleChoose(option)}
          >
            <PictureWatchContext key={watch.attempt} value={watch.report}>
              <ShareCard ref={option === form ? chosenCard : undefined} look={look} form={option} />
            </PictureWatchContext>
          </ShareFormOption>
        ))}
      </View>
      {watch.hasFailed && <PicturesMissing onRetry={watch.retry} />}
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common:actions.save')}
          disabled={!isReady}
          loading={save.isPending}
          onPress={() => save.mutate({ name, makeFile })}
        />
        <Button
          icon="ios-share"
          label={t('share.picture')}
          disabled={!isReady}
          loading={share.isPending}
          onPress={() => share.mutate()}
          style={styles.share}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, share: { flex: 1 } });
