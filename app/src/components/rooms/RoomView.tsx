import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import type { CanvasEvent, RoomClient, RoomSnapshot, RoomState } from '#contract';
import { codeText } from '../../services/errors';
import { captureView } from '../../services/pictureFiles';
import { sharePicture } from '../../services/share';
import { colors, radius, space } from '../../styles/theme';
import type { Size } from '../../utils/canvasGeometry';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { CanvasTools } from './CanvasTools';
import { ReactionBar } from './ReactionBar';
import { Refusal } from './Refusal';
import { RoomCanvas } from './RoomCanvas';
import { RoomChat } from './RoomChat';
import { RoomHeader } from './RoomHeader';

type Props = Omit<RoomState, 'content'> & { client: RoomClient; content: RoomSnapshot };

/** The canvas's part of the window's height. */
const CANVAS_SHARE = { usual: 0.4, typing: 0.18 };
const SHARED_PICTURE_SCALE = 3;

async function shareCanvas(canvas: View): Promise<void> {
  const size = await new Promise<Size>((resolve) =>
    canvas.measureInWindow((_x, _y, width, height) =>
      resolve({
        width: Math.round(width * SHARED_PICTURE_SCALE),
        height: Math.round(height * SHARED_PICTURE_SCALE),
      }),
    ),
  );
  await sharePicture(await captureView(canvas, size), 'styleroom');
}

export function RoomView({ client, content, connection, outbox, refusal }: Props) {
  const { t } = useTranslation('errors');
  const { room, objects } = content;
  const canvas = useRef<View>(null);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const canvasHeight = useWindowDimensions().height * CANVAS_SHARE[isTyping ? 'typing' : 'usual'];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const sharing = useMutation({ mutationFn: shareCanvas });

  const isOpen = room.status === 'open';
  const editable = isOpen && connection === 'live';
  const selected = objects.find(({ id }) => id === selectedId);
  const handleAct = (event: CanvasEvent) => client.act(event);

  function handleSelect(id: string | null) {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  function handleShareCanvas() {
    setSelectedId(null);
    if (canvas.current) sharing.mutate(canvas.current);
  }

  const header = (
    <RoomHeader
      room={room}
      editable={editable}
      onShareCanvas={objects.length > 0 ? handleShareCanvas : undefined}
    />
  );

  return (
    <Screen header={header} hideOffline>
      <OfflineBanner visible={connection === 'offline'} />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
        <View style={[styles.margins, styles.rounded, { height: canvasHeight }]}>
          <RoomCanvas
            ref={canvas}
            content={content}
            editable={editable}
            setback={refusal ?? !editable}
            selectedId={selectedId}
            onSelect={handleSelect}
            onAct={handleAct}
          />
        </View>
        <CanvasTools roomId={room.id} canvas={canvas} hidden={!editable || isTyping} />
        {!isOpen && (
          <View style={styles.margins}>
            <Notice tone="info" message={t('room_closed')} />
          </View>
        )}
        {isOpen && refusal && (
          <Refusal
            message={codeText(refusal.code, refusal.params)}
            onDismiss={() => client.dismissRefusal()}
          />
        )}
        <View style={styles.divider} />
        <RoomChat client={client} content={content} outbox={outbox} editable={editable} />
      </KeyboardAvoidingView>
      {selected && (
        <ReactionBar
          object={selected}
          content={content}
          editable={editable}
          onAct={handleAct}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: space.xs },
  margins: { marginHorizontal: space.lg, marginBottom: space.sm },
  // Not on the canvas itself, whose corners would be black in a shared JPEG.
  rounded: { borderRadius: radius.md, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
});
