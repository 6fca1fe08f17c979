import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCareLabel, readsLabelsOnDevice } from '../../services/careLabel';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { OnlineButton } from '../common/OnlineButton';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';

type Props = { onRead: (text: string) => void };

export function LabelScanner({ onRead }: Props) {
  const { t } = useTranslation('closet');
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

  return (
    <>
      <ErrorNotice error={error} onRetry={() => photo && mutate(photo)} />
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
