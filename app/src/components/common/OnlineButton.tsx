import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { Button } from './Button';

/** A button for something that takes the server. Offline it is off, and says why. */
export function OnlineButton(props: ComponentProps<typeof Button>) {
  const { t } = useTranslation();
  if (useIsOnline()) return <Button {...props} />;
  return <Button {...props} disabled icon="cloud-off" label={t('offline.needsConnection')} />;
}
