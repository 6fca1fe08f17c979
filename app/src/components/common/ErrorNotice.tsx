import { useTranslation } from 'react-i18next';
import { errorStatus, errorText, isPassing } from '../../services/errors';
import { Notice } from './Notice';

type Props = { error: unknown; onRetry: () => void };

/** Says why something failed, and offers another try where that can help. Too few credits may since be enough. */
export function ErrorNotice({ error, onRetry }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  const mayRetry = isPassing(error) || errorStatus(error) === 402;

  return (
    <Notice
      message={errorText(error)}
      action={mayRetry ? { label: t('actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
