import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { discovery as google } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { APP_PATH, type OauthProvider, type OauthProviders, type OauthSignIn } from '#contract';

// In a browser, Google's pop-up comes back to this app, and this hands its answer to the window that opened it.
maybeCompleteAuthSession();

/** Resolves to null when the member backs out. */
export type AskProvider = (nonce: string) => Promise<OauthSignIn | null>;

async function askApple(nonce: string): Promise<OauthSignIn | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      nonce,
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
    });
    return {
      provider: 'apple',
      idToken: identityToken ?? '',
      authorizationCode: authorizationCode ?? undefined,
      displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Google gives a browser the id token directly, and an installed app a code to exchange. */
async function askGoogle(clientId: string, nonce: string): Promise<OauthSignIn | null> {
  const isWeb = Platform.OS === 'web';
  const appId = Constants.expoConfig?.ios?.bundleIdentifier;
  const redirectUri = makeRedirectUri({ path: APP_PATH, native: `${appId}:/oauthredirect` });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    responseType: isWeb ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !isWeb,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(google);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;
  if (isWeb) return { provider: 'google', idToken: result.params.id_token };

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken = '' } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams },
    google,
  );
  return { provider: 'google', idToken };
}

export async function availableSignIns(
  offered: OauthProviders,
): Promise<Partial<Record<OauthProvider, AskProvider>>> {
  const googleClientId = Platform.select(offered.google);
  return {
    apple: offered.apple && (await Apple.isAvailableAsync()) ? askApple : undefined,
    google: googleClientId ? (nonce) => askGoogle(googleClientId, nonce) : undefined,
  };
}
