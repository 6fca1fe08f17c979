import { useTranslation } from 'react-i18next';
import type { SourcePicture } from '../../hooks/useSourcePicture';
import { ErrorNotice } from '../common/ErrorNotice';
import { ProgressBar } from '../common/ProgressBar';

export function UploadState({ picture: { error, isPending, progress, retry } }: { picture: SourcePicture }) {
  const { t } = useTranslation();
  if (isPending) return <ProgressBar value={progress} label={t('photo.uploading')} />;
  return <ErrorNotice error={error} onRetry={retry} />;
}
