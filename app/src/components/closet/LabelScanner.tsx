import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCareLabel, readsLabelsOnDevice } from '../../services/careLabel';
import { errorText, isPassing } from '../../services/errors';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';
import { OnlineButton } from './OnlineButton';

type Props = { onRead: (text: string) => void };

export function LabelScanner({ onRead }: Props) {
  const { t } = useTranslation(['closet', 'common']);
  const [isChoosing, setChoosing] = useState(false);
  const {
    mutate,
    isPending,
    error,
    variables: photo,
  } = useMutation({
    mutationFn: readCareLabel,
    onSuccess: (text) => onRead(text),
    meta: { inlineError: true },
  });
  const ScanButton = readsLabelsOnDevice() ? Button : OnlineButton;
  const retry =
    photo && isPassing(error)
      ? { label: t('common:actions.retry'), onPress: () => mutate(photo) }
      : undefined;

  return (
    <>
      {error && <Notice message={errorText(error)} action={retry} />}
      <ScanButton
        variant="secondary"
        icon="document-scanner"
        label={t('form.scanLabel')}
        loading={isPending}
        onPress={() => setChoosing(true)}
      />
      <PhotoSourceSheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('form.scanLabel')}
        onPicked={mutate}
      />
    </>
  );
}
