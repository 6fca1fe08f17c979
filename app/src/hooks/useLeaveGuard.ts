import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../services/notices';

/** Asks before unsaved work is left behind. Returns a way back that does not ask, for after saving. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const isFinished = useRef(false);

  const mayLeave = async () =>
    isFinished.current ||
    confirm({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keep'),
      destructive: true,
    });

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void mayLeave().then((leaves) => leaves && navigation.dispatch(data.action));
  });

  return () => {
    isFinished.current = true;
    navigation.goBack();
  };
}
