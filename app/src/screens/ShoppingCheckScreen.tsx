import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShoppingCheck } from '#contract';
import { OnlineButton } from '../components/closet/OnlineButton';
import { PhotoStage } from '../components/closet/PhotoStage';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { PhotoSourceSheet } from '../components/common/PhotoSourceSheet';
import { ProgressBar } from '../components/common/ProgressBar';
import { Screen } from '../components/common/Screen';
import { CostNote } from '../components/stylist/CostNote';
import { ShoppingResult } from '../components/stylist/ShoppingResult';
import { usePaidAction } from '../hooks/usePaidAction';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { errorStatus, errorText, isPassing } from '../services/errors';
import type { LocalPhoto } from '../types/photo';

export function ShoppingCheckScreen() {
  const { t } = useTranslation(['closet', 'common']);
  const [isChoosing, setChoosing] = useState(false);
  const check = usePaidAction<{ url: string }, ShoppingCheck>('/shopping-check', { inlineError: true });
  const upload = usePhotoUpload(({ url }) => Promise.resolve(check.mutate({ url })), { inlineError: true });
  const error = upload.error ?? check.error;
  const isBusy = upload.isPending || check.isPending;
  const work = upload.isPending ? t('common:photo.uploading') : t('shopping.checking');
  const mayRetry = isPassing(error) || errorStatus(error) === 402;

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
        variant={check.data ? 'secondary' : 'primary'}
        label={t(upload.photo ? 'shopping.scanAnother' : 'shopping.scan')}
        disabled={isBusy}
        onPress={() => setChoosing(true)}
      />
      <CostNote action="shopping_check" />
    </>
  );

  return (
    <Screen scroll header={<BackHeader title={t('shopping.title')} />} footer={footer}>
      {!upload.photo && (
        <EmptyState icon="shopping-bag" title={t('shopping.intro')} message={t('shopping.introHint')} />
      )}
      {upload.photo && !check.data && (
        <PhotoStage url={upload.photo.uri} label={t('form.picture')} work={isBusy ? work : undefined} />
      )}
      {upload.isPending && <ProgressBar value={upload.progress} label={work} />}
      {error && (
        <Notice
          message={errorText(error)}
          action={mayRetry ? { label: t('common:actions.retry'), onPress: handleRetry } : undefined}
        />
      )}
      {check.data && <ShoppingResult check={check.data} />}
      <PhotoSourceSheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('shopping.scan')}
        onPicked={handlePicked}
      />
    </Screen>
  );
}
