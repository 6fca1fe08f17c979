import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShoppingCheck } from '#contract';
import { PhotoStage } from '../components/closet/PhotoStage';
import { BackHeader } from '../components/common/BackHeader';
import { CostNote } from '../components/common/CostNote';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { OnlineButton } from '../components/common/OnlineButton';
import { PhotoSourceSheet } from '../components/common/PhotoSourceSheet';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { ShoppingResult } from '../components/stylist/ShoppingResult';
import { useKept } from '../hooks/useKept';
import { usePaidAction } from '../hooks/usePaidAction';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import type { LocalPhoto } from '../types/photo';

// Well inside the day for which the server keeps the photo.
const KEPT_MS = 6 * 60 * 60 * 1000;

export function ShoppingCheckScreen() {
  const { t } = useTranslation(['closet', 'common']);
  const [isChoosing, setChoosing] = useState(false);
  const [lastResult, keepResult] = useKept<ShoppingCheck>('shoppingCheck', KEPT_MS);
  const check = usePaidAction<{ url: string }, ShoppingCheck>('/shopping-check', {
    inlineError: true,
    onSuccess: keepResult,
  });
  const upload = usePhotoUpload(({ url }) => Promise.resolve(check.mutate({ url })), { inlineError: true });
  const error = upload.error ?? check.error;
  const isBusy = upload.isPending || check.isPending;
  const work = upload.isPending ? t('common:photo.uploading') : t('shopping.checking');
  const result = upload.photo ? check.data : lastResult;

  function handlePicked(photo: LocalPhoto) {
    check.reset();
    upload.start(photo);
  }

  // Repeating the check alone keeps its key, so an answer that was lost on the way is not paid twice.
  const handleRetry = () => (check.variables ? check.mutate(check.variables) : upload.retry());

  const footer = (
    <>
      <OnlineButton
        icon="photo-camera"
        variant={result ? 'secondary' : 'primary'}
        label={t(upload.photo || result ? 'shopping.scanAnother' : 'shopping.scan')}
        disabled={isBusy}
        onPress={() => setChoosing(true)}
      />
      <CostNote action="shopping_check" />
    </>
  );

  return (
    <Screen scroll header={<BackHeader title={t('shopping.title')} />} footer={footer}>
      {!upload.photo && !result && (
        <EmptyState icon="shopping-bag" title={t('shopping.intro')} message={t('shopping.introHint')} />
      )}
      {upload.photo && !result && (
        <PhotoStage url={upload.photo.uri} label={t('form.picture')} work={isBusy ? work : undefined} />
      )}
      {upload.isPending && <ProgressBar value={upload.progress} label={work} />}
      <ErrorNotice error={error} onRetry={handleRetry} />
      {result && <ShoppingResult check={result} />}
      <PhotoSourceSheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('shopping.scan')}
        onPicked={handlePicked}
      />
    </Screen>
  );
}
