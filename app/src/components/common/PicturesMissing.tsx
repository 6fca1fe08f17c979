import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Stands beside a card that cannot be shared with holes in it. */
export function PicturesMissing({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <Notice message={t('errors.picturesMissing')} action={{ label: t('actions.retry'), onPress: onRetry }} />
  );
}
