import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'events';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CANVAS_SCALE, clientEventSchema } from '#contract';
import { StyleRoomScreen } from '../src/screens/StyleRoomScreen';
import { api, setCredentials } from '../src/services/api';
import { haptics } from '../src/services/haptics';
import { i18n } from '../src/services/i18n';
import { queryRoots } from '../src/services/queryKeys';

const id = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const [me, mia] = ['Me', 'Mia'].map((name, index) => ({ id: id(index), displayName: name, handle: name }));
const room = { id: id(2), name: 'Gala', status: 'open', ownerId: me.id, memberIds: [], members: [me, mia] };
const selfie = { id: id(3), refType: 'selfie', photoUrl: `/media/${id(4)}`, pieces: [], addedBy: mia.id };
const layout = (width, height) => ({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });

let socket;
class RecordingSocket extends EventEmitter {
  sent = [];
  addEventListener = this.on;
  constructor(url, protocols) {
    super();
    socket = Object.assign(this, { url, protocols });
  }
  send = (text) => this.sent.push(clientEventSchema.parse(JSON.parse(text)));
  deliver = (event) => act(() => this.emit('message', { data: JSON.stringify(event) }));
  close() {}
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = RecordingSocket;
  await i18n.changeLanguage('en');
  setCredentials({ token: 'secret', onRejected() {} });
  jest.spyOn(api, 'get').mockImplementation(() => new Promise(() => {}));
  const cache = new QueryClient();
  cache.setQueryData(queryRoots.me, me);
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={cache}>
        <BottomSheetModalProvider>
          <NavigationContainer>
            <StyleRoomScreen route={{ params: { roomId: room.id } }} />
          </NavigationContainer>
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  const objects = [{ ...selfie, x: 0.5, y: 0.5, scale: 1, z: 0 }];
  socket.deliver({
    type: 'room.snapshot',
    room,
    objects,
    reactions: [],
    ratings: [],
    messages: [],
    earlierCursor: null,
  });
  fireEvent(screen.getByLabelText('Shared canvas'), 'layout', layout(400, 300));
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', layout(400, 300));
});

const perform = (gesture, update) =>
  act(() =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      update,
      { state: State.END },
    ]),
  );

it('keeps the token out of the socket’s address', () => {
  expect(socket.url).toMatch(new RegExp(`^ws://[^/]+/rooms/${room.id}/socket$`));
  expect(socket.protocols).toEqual(['bearer', 'secret']);
});

it('sends a drag as fractions of the canvas, and keeps a pinch within the limits', () => {
  perform('drag', { translationX: 100, translationY: -30 });
  expect(socket.sent).toMatchObject([{ type: 'canvas.move', id: selfie.id, x: 0.75, y: 0.4, scale: 1 }]);
  perform('pinch', { scale: 10 });
  expect(socket.sent[1].scale).toBe(CANVAS_SCALE.max);
});

it('votes with haptic feedback', () => {
  const tap = jest.spyOn(haptics, 'tap');
  fireEvent.press(screen.getByLabelText('Selfie from Mia'));
  fireEvent.press(screen.getByLabelText('Fire: 0'));
  fireEvent.press(screen.getByLabelText('4 stars'));
  expect(socket.sent).toMatchObject([{ kind: 'fire' }, { stars: 4 }]);
  expect(tap).toHaveBeenCalledTimes(2);
});

it('keeps a refused message for a retry under the same id', () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'Yes!');
  fireEvent.press(screen.getByLabelText('Send'));
  socket.deliver({ type: 'error', id: socket.sent[0].id, code: 'events_too_fast', params: { max: 10 } });
  expect(screen.getByText(/Slow down/)).toBeTruthy();
  fireEvent.press(screen.getByText('Not sent. Tap to try again.'));
  expect(socket.sent).toEqual([socket.sent[0], socket.sent[0]]);
});

it('keeps what was typed, and sends nothing, when it is too long or the connection drops', () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(1001));
  fireEvent(screen.getByLabelText('Message'), 'submitEditing');
  expect(screen.getByText('A message can have up to 1000 characters.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  act(() => socket.emit('close', { code: 1006 }));
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByText('Offline')).toBeTruthy();
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
  expect(socket.sent).toEqual([]);
});
