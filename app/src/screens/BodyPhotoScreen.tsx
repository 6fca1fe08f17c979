import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/common/BackHeader';
import { IconButton } from '../components/common/IconButton';
import { BodyPhotoStep } from '../components/tryOn/BodyPhotoStep';
import { useMe, useUpdateMe } from '../hooks/useMe';
import { confirmDeletion } from '../services/notices';

export function BodyPhotoScreen() {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { bodyPhotoUrl } = useMe();
  const updateMe = useUpdateMe();

  async function handleDelete() {
    const agreed = await confirmDeletion(t('body.delete.title'), t('body.delete.message'));
    if (agreed) updateMe.mutate({ bodyPhotoUrl: null }, { onSuccess: () => navigation.goBack() });
  }

  const remove = bodyPhotoUrl && (
    <IconButton
      icon="delete-outline"
      label={t('body.delete.label')}
      disabled={updateMe.isPending}
      onPress={() => void handleDelete()}
    />
  );
  return (
    <BodyPhotoStep
      header={<BackHeader title={t('body.title')} actions={remove} />}
      onAccepted={() => navigation.goBack()}
    />
  );
}
