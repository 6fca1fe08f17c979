import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { useShareLinks } from '../../hooks/useShareLinks';
import { Button } from '../common/Button';
import { OptionRow } from '../common/OptionRow';

type Props = { tryOnId: string };

export function ShareLinkOption({ tryOnId }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);
  const isOnline = useIsOnline();
  const { list, send, create, stop } = useShareLinks();
  const link = list.items.find((entry) => entry.tryOnId === tryOnId);

  if (!link) {
    return (
      <OptionRow
        icon="link"
        title={t('links.create')}
        detail={t(isOnline ? 'links.createDetail' : 'common:offline.needsConnection')}
        disabled={!isOnline}
        loading={create.isPending}
        onPress={() => create.mutate(tryOnId)}
      />
    );
  }
  return (
    <>
      <OptionRow
        icon="link"
        title={t('links.send')}
        detail={t('links.liveDetail')}
        onPress={() => send(link)}
      />
      <Button
        small
        variant="danger"
        icon="link-off"
        label={t('links.stop')}
        loading={stop.isPending}
        onPress={() => stop.mutate(link.id)}
      />
    </>
  );
}
