import { useTranslation } from 'react-i18next';
import type { Look } from '../../types/tryOn';
import { Sheet } from '../common/Sheet';
import { ShareForms } from './ShareForms';
import { ShareLinkOption } from './ShareLinkOption';

type Props = { look: Look; visible: boolean; onClose: () => void };

export function ShareSheet({ look, visible, onClose }: Props) {
  const { t } = useTranslation('tryOn');

  return (
    <Sheet visible={visible} onClose={onClose} title={t('share.title')}>
      <ShareForms key={look.resultUrl} look={look} />
      <ShareLinkOption tryOnId={look.id} />
    </Sheet>
  );
}
