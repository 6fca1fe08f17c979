import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewItemForm } from '../components/closet/NewItemForm';
import { PhotoStage } from '../components/closet/PhotoStage';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { PhotoSourceSheet } from '../components/common/PhotoSourceSheet';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { useItemAnalysis } from '../hooks/useItemAnalysis';
import { useSourcePicture } from '../hooks/useSourcePicture';
import { isPassing } from '../services/errors';

/** `picture` is a held photo, or one that a try-on has uploaded. */
type Props = StaticScreenProps<{ picture: string; take?: string }>;

export function NewItemScreen({ route: { params } }: Props) {
  const { t } = useTranslation(['closet', 'common']);
  const [take, setTake] = useState((['top', 'bottom'] as const).find((part) => part === params.take));
  const [isRetaking, setRetaking] = useState(false);
  const [isByHand, setByHand] = useState(false);
  const upload = useSourcePicture(params.picture);
  const { url } = upload;
  const analysis = useItemAnalysis(url, take);

  if (url && isByHand) return <NewItemForm originalUrl={url} onTake={setTake} />;
  if (url && analysis.data)
    return (
      <NewItemForm key={analysis.data.imageUrl} originalUrl={url} analysis={analysis.data} onTake={setTake} />
    );

  const error = upload.error ?? (analysis.isFetching ? null : analysis.error);
  const work = url ? t('add.analysing') : t('common:photo.uploading');

  return (
    <Screen scroll header={<BackHeader title={t('add.title')} />}>
      <PhotoStage url={upload.preview} label={t('form.picture')} work={error ? undefined : work} />
      {upload.isPending && <ProgressBar value={upload.progress} label={work} />}
      <ErrorNotice error={error} onRetry={url ? () => void analysis.refetch() : upload.retry} />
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
