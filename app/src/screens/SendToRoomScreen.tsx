import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitsLimit, TEXT_LIMITS } from '#contract';
import { BackHeader } from '../components/common/BackHeader';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Field } from '../components/common/Field';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { ObjectPicture } from '../components/rooms/ObjectPicture';
import { RoomRow } from '../components/rooms/RoomRow';
import { useAddToCanvas, useRooms } from '../hooks/useRooms';
import { useTrayEntries, type TrayKind } from '../hooks/useTrayEntries';
import { newId } from '../services/api';
import { colors, radius, space } from '../styles/theme';

/** `roomId` arrives from Create Room, and sends at once. */
type Props = StaticScreenProps<{ refType: TrayKind; refId: string; roomId?: string }>;

export function SendToRoomScreen({ route }: Props) {
  const { refType, refId, roomId: newRoomId } = route.params;
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const { items, query } = useRooms();
  const entry = useTrayEntries(refType).entries.find((candidate) => candidate.refId === refId);
  const sending = useAddToCanvas();
  const [text, setText] = useState('');
  const isTooLong = !fitsLimit(text.trim(), TEXT_LIMITS.message);
  const isBlocked = isTooLong || sending.isPending;

  function send(roomId: string) {
    // A retry keeps its id, in case the first attempt arrived after all.
    const id = sending.variables?.roomId === roomId ? sending.variables.id : newId();
    sending.mutate(
      { roomId, id, refType, refId, text },
      { onSuccess: () => navigation.dispatch(StackActions.replace('StyleRoom', { roomId })) },
    );
  }

  const sendToNewRoom = useEffectEvent(send);
  useEffect(() => {
    if (newRoomId) sendToNewRoom(newRoomId);
  }, [newRoomId]);

  const footer = (
    <Button
      variant="soft"
      icon="add"
      label={t('send.newRoom')}
      disabled={isBlocked}
      onPress={() => navigation.navigate('CreateRoom', { returnTo: 'SendToRoom' })}
    />
  );

  return (
    <Screen header={<BackHeader title={t('send.title')} />} footer={footer}>
      <View style={styles.note}>
        {entry && <ObjectPicture of={entry} style={styles.picture} />}
        <View style={styles.field}>
          <Field
            label={t('send.note')}
            value={text}
            onChangeText={setText}
            error={isTooLong ? t('message_too_long', { ns: 'errors', max: TEXT_LIMITS.message }) : undefined}
          />
        </View>
      </View>
      <PagedGrid
        columns={1}
        list={{ items: items.filter(({ status }) => status === 'open'), query }}
        renderItem={(room) => (
          <RoomRow
            room={room}
            loading={sending.isPending && sending.variables.roomId === room.id}
            disabled={isBlocked}
            onPress={() => send(room.id)}
          />
        )}
        empty={<EmptyState icon="groups" title={t('send.noRooms')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  picture: { width: 57, height: 76, borderRadius: radius.sm, backgroundColor: colors.tile },
  field: { flex: 1 },
});
