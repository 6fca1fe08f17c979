import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newRoomSchema, TEXT_LIMITS, type Room } from '#contract';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { Field } from '../components/common/Field';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { BuddyPicker } from '../components/rooms/BuddyPicker';
import { useCreateRoom } from '../hooks/useRooms';
import { useShareRoomLink } from '../hooks/useShareRoomLink';
import { errorText } from '../services/errors';

/** With `returnTo`, the new room is handed to that screen in place of being opened. */
type Props = StaticScreenProps<{ returnTo?: 'SendToRoom' } | undefined>;

export function CreateRoomScreen({ route }: Props) {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const create = useCreateRoom();
  const shareRoom = useShareRoomLink();
  const [name, setName] = useState('');
  const [buddyIds, setBuddyIds] = useState<string[]>([]);
  const [wasTried, setTried] = useState(false);
  const isNameValid = newRoomSchema.shape.name.safeParse(name).success;
  const returnTo = route.params?.returnTo;

  function submit(afterwards?: (room: Room) => unknown) {
    setTried(true);
    if (!isNameValid || create.isPending) return;
    const onSuccess = (room: Room) => {
      const params = { roomId: room.id };
      navigation.dispatch(
        returnTo
          ? StackActions.popTo(returnTo, params, { merge: true })
          : StackActions.replace('StyleRoom', params),
      );
      afterwards?.(room);
    };
    create.mutate({ name, buddyIds }, { onSuccess });
  }

  const footer = (
    <>
      {create.error && <Notice message={errorText(create.error)} />}
      <Button label={t('list.create')} loading={create.isPending} onPress={() => submit()} />
      <Button
        small
        variant="plain"
        icon="link"
        label={t('create.withLink')}
        onPress={() => submit(shareRoom)}
      />
    </>
  );

  return (
    <Screen scroll header={<BackHeader title={t('list.create')} />} footer={footer}>
      <Field
        label={t('create.name')}
        placeholder={t('create.placeholder')}
        value={name}
        onChangeText={setName}
        error={wasTried && !isNameValid ? t('create.nameInvalid', { max: TEXT_LIMITS.name }) : undefined}
        returnKeyType="done"
      />
      <AppText variant="strong" role="heading">
        {t('invite.buddies')}
      </AppText>
      <BuddyPicker chosenIds={buddyIds} onChange={setBuddyIds} />
    </Screen>
  );
}
