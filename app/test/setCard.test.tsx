import { user } from './support/cannedServer';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform, ScrollView } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { postDetailSchema, setCardSchema } from '#contract';
import { FramePictureScreen } from '../src/screens/FramePictureScreen';
import { PostScreen } from '../src/screens/PostScreen';
import { SetCardScreen } from '../src/screens/SetCardScreen';
import { createQueryClient } from '../src/services/accountCache';
import { api } from '../src/services/api';
import { haptics } from '../src/services/haptics';
import { i18n } from '../src/services/i18n';
import { expireToast } from '../src/services/notices';
import { queryRoots } from '../src/services/queryKeys';

const card = setCardSchema.parse({
  user,
  stats: { outfits: 1, buddies: 1200, brands: 2 },
  relation: 'self',
  palette: ['navy'],
  coverThumbhash: null,
  showsTryOn: false,
  latestGallery: 'style',
});
const post = postDetailSchema.parse({
  id: user.id,
  ownerId: user.id,
  owner: user,
  gallery: 'style',
  mediaUrl: user.bodyPhotoUrl,
  thumbhash: '',
  aspect: 0.75,
  refId: null,
  caption: 'Sunday',
  likeCount: 4,
  commentCount: 0,
  liked: false,
  pieces: [],
  createdAt: user.createdAt,
});
const ANSWERS = {
  '/me': user,
  '/activity/news': { activity: 2, buddyRequests: 1 },
  '/setcards/mia': card,
  '/setcards/mia/posts': { items: [post], nextCursor: null },
  [`/posts/${post.id}`]: post,
};

const get = jest.spyOn(api, 'get').mockImplementation(async (url) => ANSWERS[url]);
const put = jest.spyOn(api, 'put');
const felt = jest.spyOn(haptics, 'tap');
const Stack = createNativeStackNavigator();

async function show(component, params?) {
  await i18n.changeLanguage('en');
  const cache = createQueryClient();
  cache.setQueryData(queryRoots.me, user);
  await renderAsync(
    <GestureHandlerRootView>
      <QueryClientProvider client={cache}>
        <BottomSheetModalProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Tested" component={component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

const perform = (gesture, start = {}, ...updates) =>
  act(async () => {
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      ...updates,
      { state: State.END, ...start, ...updates.at(-1) },
    ]);
    await jest.advanceTimersByTimeAsync(50);
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => act(expireToast));

it('shows the stats and the news, and refreshes on a long pull but not on a short one', async () => {
  await show(SetCardScreen);
  await screen.findByRole('button', { name: '1,200 Buddies' });
  await screen.findByRole('button', { name: 'Activity, 3 new' });
  get.mockClear();

  async function pull(distance) {
    if (Platform.OS === 'android')
      return perform('card-pull', { translationY: 0 }, { translationY: distance });
    const bounced = { nativeEvent: { contentOffset: { x: 0, y: -distance / 2 } } };
    const { props } = screen.UNSAFE_getByType(ScrollView);
    await act(async () => {
      props.onScroll(bounced);
      props.onScrollEndDrag(bounced);
      await jest.advanceTimersByTimeAsync(50);
    });
  }

  await pull(40);
  expect(get).not.toHaveBeenCalled();
  await pull(200);
  expect(get.mock.calls.map(([url]) => url)).toEqual(['/me', '/setcards/mia', '/setcards/mia/posts']);
  expect(felt).toHaveBeenCalledTimes(1);
});

it('saves the part of a picture that was pinched and dragged into the frame', async () => {
  put.mockReturnValue(new Promise(() => {}));
  await show(FramePictureScreen, { slot: 'avatar', picture: post.mediaUrl });
  const measured = screen.UNSAFE_getAllByType(Image).at(-1);
  await act(async () => measured.props.onLoad({ source: { width: 1000, height: 1000 } }));

  await perform('crop-pinch', { scale: 1, focalX: 0, focalY: 0 }, { scale: 2, focalX: 0, focalY: 0 });
  await perform('crop-drag', { translationX: 0, translationY: 0 }, { translationX: -5000, translationY: 0 });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  // A look's avatar starts on the head, at twice the size.
  const region = { left: 0.75, top: 0, width: 0.25, height: 0.25 };
  await waitFor(() => expect(put).toHaveBeenCalledWith('/me/avatar', { url: post.mediaUrl, region }));
});

it('likes once on double taps, at once and with a tick, and takes it back if the server fails', async () => {
  let fail;
  put.mockReturnValue(new Promise((_resolve, reject) => (fail = reject)));
  await show(PostScreen, { id: post.id });
  await screen.findByText('4 likes');

  await perform('post-double-tap', { x: 10, y: 10 });
  await perform('post-double-tap', { x: 10, y: 10 });
  await screen.findByText('5 likes');
  expect([put.mock.calls.length, felt.mock.calls.length]).toEqual([1, 2]);

  await act(async () => fail(new Error('No answer')));
  await screen.findByText('4 likes');
});
