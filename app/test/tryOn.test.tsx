import { failOnce, link, look, requests, user } from './support/cannedServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking, PixelRatio, Platform, Share } from 'react-native';
import { App } from '../App';
import { expireToast } from '../src/services/notices';
import { storeSession } from '../src/services/sessionStore';
import { DENIED, keychain, library, picker, savedImages, sharing, viewShot } from './support/phone';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => require('./support/phone').picker);
jest.mock(
  '../../node_modules/expo-media-library/src/ExpoMediaLibraryNext',
  () => require('./support/phone').library,
);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./support/phone').manipulator,
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./support/phone').secureStore);
jest.mock('expo-sharing/build/SharingNativeModule', () => require('./support/phone').sharing);
jest.mock('react-native-view-shot/lib/specs/NativeRNViewShot', () => require('./support/phone').viewShot);
jest.mock('../src/components/rooms/RoomNotifications', () => ({ RoomNotifications: () => null }));
jest.mock('../src/services/notifications', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../app.config') },
}));
// The test renderer's views have no native handle, which a capture needs.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view) => view && 1,
}));

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const sent = (route) => requests.filter((request) => request.route === route);
const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, target) => target);

beforeEach(async () => {
  jest.clearAllMocks();
  requests.length = 0;
  await AsyncStorage.clear();
  await storeSession({ token: 'secret', user });
  await renderAsync(<App />);
});
afterEach(() => act(expireToast));

describe('picking a garment', () => {
  it('compresses a camera photo to 1600 px before it is uploaded with the token', async () => {
    await tap('Choose a garment');
    await tap('Camera');
    await screen.findByText(/T-shirt/);

    expect(savedImages.at(-1)).toMatchObject({ width: 1200, height: 1600, format: 'jpeg' });
    expect(sent('POST /media')[0].headers.Authorization).toBe('Bearer secret');
  });

  it('offers the library and the settings when the camera is denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED).mockResolvedValueOnce(DENIED);
    await tap('Choose a garment');
    await tap('Camera');
    await tap('Open settings');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

    await tap('Choose a garment');
    await tap('Camera');
    await tap('Choose from library');
    await screen.findByText(/T-shirt/);
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('keeps the photo after a failed upload, and the key after a lost answer', async () => {
    failOnce('POST /media');
    failOnce('POST /tryons');
    await tap('Choose a garment');
    await tap(/New photo/);
    await tap('Try again');
    await tap('Generate');
    await screen.findByText(/reach the server/);
    await tap('Generate');
    await screen.findByText('Your look');

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
    const [first, second] = sent('POST /tryons').map(({ headers }) => headers['idempotency-key']);
    expect(first).toHaveLength(36);
    expect(second).toBe(first);
  });
});

describe('a look', () => {
  beforeEach(() => tap(/^Look:/));

  it('is saved at full size with a write-only permission', async () => {
    await tap('Save');
    await screen.findByText('Saved to your photos');

    const [address, file, { headers }] = download.mock.calls[0];
    expect(address.endsWith(look.resultUrl)).toBe(true);
    expect(headers).toEqual({ Authorization: 'Bearer secret' });
    expect(library.requestPermissionsAsync.mock.calls).toEqual([Platform.OS === 'ios' ? [true] : [true, []]]);
    expect(library.Asset.create).toHaveBeenCalledWith(file.uri);
  });

  it('goes to the share sheet instead when saving is denied', async () => {
    library.requestPermissionsAsync.mockResolvedValueOnce(DENIED);
    await tap('Save');
    await tap('Share instead');

    await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
    expect(sharing.shareAsync.mock.calls[0][0]).toMatch(/^file:.*\/try-on-2027-01-02-0002\.jpg$/);
    expect(library.Asset.create).not.toHaveBeenCalled();
  });

  it('is shared as a story of 1080 by 1920 pixels, once its pictures are drawn', async () => {
    await tap('Share');
    await tap('Story', 'radio');
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
    act(() => screen.UNSAFE_getAllByType(Image).forEach((image) => image.props.onLoad?.()));
    await tap('Share picture');

    await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
    const { width, height } = viewShot.captureRef.mock.calls[0][1];
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    expect([width * unit, height * unit]).toEqual([1080, 1920]);
    expect(sharing.shareAsync).toHaveBeenCalledWith('file:///tmp/card.jpg', {
      mimeType: 'image/jpeg',
      UTI: 'public.jpeg',
    });
  });

  it('gets a link only on request, which goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await tap('Share');
    expect(sent(`POST /tryons/${look.id}/share`)).toEqual([]);
    await tap(/Create a link/);

    await waitFor(() => expect(share).toHaveBeenCalled());
    expect(share.mock.calls[0][0][Platform.OS === 'ios' ? 'url' : 'message']).toContain(link.url);
  });
});

it('keeps the token in the keychain, and returns to Welcome with nothing left once it is refused', async () => {
  expect(keychain.get('session.token')).toBe('secret');
  failOnce('POST /media', 401);
  await tap('Choose a garment');
  await tap(/New photo/);

  await screen.findByText('Get started');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(keychain.size).toBe(0);
});
