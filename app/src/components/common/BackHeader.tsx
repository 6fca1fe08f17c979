import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

type Props = { title?: string; actions?: ReactNode };

export function BackHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = <IconButton icon="arrow-back" label={t('actions.back')} onPress={() => navigation.goBack()} />;
  return <HeaderBar title={title} leading={back} actions={actions} />;
}
