import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalysisRequest } from '#contract';
import { useItemAnalysis } from '../../hooks/useItemAnalysis';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { errorText, isPassing } from '../../services/errors';
import type { LocalPhoto } from '../../types/photo';
import { BackHeader } from '../common/BackHeader';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { NewItemForm } from './NewItemForm';
import { PhotoStage } from './PhotoStage';

/** Starts from a photo on this device, or from one that is already uploaded. */
type Props = { photo?: LocalPhoto; uploadedUrl?: string; firstTake?: AnalysisRequest['take'] };

export function NewItemFlow({ photo, uploadedUrl, firstTake }: Props) {
  const { t } = useTranslation(['closet', 'common']);
  const [take, setTake] = useState(firstTake);
  const [isRetaking, setRetaking] = useState(false);
  const [isByHand, setByHand] = useState(false);
  const upload = usePhotoUpload(({ url }) => Promise.resolve(url), { inlineError: true });
  const url = upload.photo ? upload.result : uploadedUrl;
  const analysis = useItemAnalysis(url, take);

  const uploadFirstPhoto = useEffectEvent(() => photo && upload.start(photo));
  useEffect(() => uploadFirstPhoto(), []);

  if (url && isByHand) return <NewItemForm originalUrl={url} onTake={setTake} />;
  if (url && analysis.data)
    return (
      <NewItemForm key={analysis.data.imageUrl} originalUrl={url} analysis={analysis.data} onTake={setTake} />
    );

  const error = upload.error ?? (analysis.isFetching ? null : analysis.error);
  const work = url ? t('add.analysing') : t('common:photo.uploading');
  const retry = {
    label: t('common:actions.retry'),
    onPress: url ? () => void analysis.refetch() : upload.retry,
  };

  return (
    <Screen scroll header={<BackHeader title={t('add.title')} />}>
      <PhotoStage url={upload.photo?.uri ?? url} label={t('form.picture')} work={error ? undefined : work} />
      {upload.isPending && <ProgressBar value={upload.progress} label={t('common:photo.uploading')} />}
      {error && <Notice message={errorText(error)} action={isPassing(error) ? retry : undefined} />}
      {error && <Button icon="photo-camera" label={t('add.retake')} onPress={() => setRetaking(true)} />}
      {url && isPassing(error) && (
        <Button variant="secondary" label={t('add.byHand')} onPress={() => setByHand(true)} />
      )}
      <PhotoSourceSheet
        visible={isRetaking}
        onClose={() => setRetaking(false)}
        title={t('add.retake')}
        onPicked={upload.start}
      />
    </Screen>
  );
}
