import { useTranslation } from 'react-i18next';
import type { SourcePicture } from '../../hooks/useSourcePicture';
import { errorText, isPassing } from '../../services/errors';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';

export function UploadState({ picture: { error, isPending, progress, retry } }: { picture: SourcePicture }) {
  const { t } = useTranslation();
  if (isPending) return <ProgressBar value={progress} label={t('photo.uploading')} />;
  if (!error) return null;
  return (
    <Notice
      message={errorText(error)}
      action={isPassing(error) ? { label: t('actions.retry'), onPress: retry } : undefined}
    />
  );
}
