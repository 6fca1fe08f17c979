import AppleModule from 'expo-apple-authentication/build/ExpoAppleAuthentication';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { availableSignIns } from '../src/services/oauth';

// Only the native edges are replaced; the libraries' own JavaScript runs.
jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
  requestAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
  digestStringAsync: async (_algorithm, text) => require('node:crypto').hash('sha256', text, 'base64'),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../app.config') },
}));

const OFFERED = { apple: true, google: { ios: 'ios-id', android: 'android-id', web: 'web-id' } };

it('offers only what the server and the phone both have', async () => {
  expect(await availableSignIns({ apple: false, google: { web: 'web-id' } })).toEqual({});
  expect((await availableSignIns(OFFERED)).apple !== undefined).toBe(Platform.OS === 'ios');
});

it('asks Google for a code with the nonce, and exchanges it with the PKCE verifier', async () => {
  let asked;
  WebBrowser.openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${returnUrl}?code=abc&state=${asked.state}` };
  });
  const answer = { access_token: 'access', id_token: 'id-token' };
  global.fetch = jest.fn(async () => ({
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => answer,
    text: async () => JSON.stringify(answer),
  }));

  const { google } = await availableSignIns(OFFERED);
  expect(await google('nonce-1')).toEqual({ provider: 'google', idToken: 'id-token' });
  expect(asked).toMatchObject({
    client_id: `${Platform.OS}-id`,
    nonce: 'nonce-1',
    response_type: 'code',
    redirect_uri: 'app.tryonstyling:/oauthredirect',
  });
  const verifier = new URLSearchParams(fetch.mock.calls[0][1].body).get('code_verifier');
  expect(require('node:crypto').hash('sha256', verifier, 'base64url')).toBe(asked.code_challenge);

  WebBrowser.openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await google('nonce-2')).toBeNull();
});

if (Platform.OS === 'ios') {
  it('passes the nonce to Apple, and brings back the name and the code', async () => {
    const fullName = { givenName: 'Ada', familyName: null };
    AppleModule.requestAsync.mockResolvedValueOnce({
      user: '1',
      identityToken: 'id-token',
      authorizationCode: 'abc',
      fullName,
    });
    const { apple } = await availableSignIns(OFFERED);
    expect(await apple('nonce-1')).toEqual({
      provider: 'apple',
      idToken: 'id-token',
      authorizationCode: 'abc',
      displayName: 'Ada',
    });
    expect(AppleModule.requestAsync.mock.calls[0][0].nonce).toBe('nonce-1');

    AppleModule.requestAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    expect(await apple('nonce-2')).toBeNull();
  });
}
