import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {IdentityProvider} from './deviceServices';

const signIn: IdentityProvider['signIn'] = async () => {
  // The library draws a nonce, sends Apple its SHA-256 and hands back the original.
  const reply = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    })
    .catch((error: {code?: string}) => {
      if (error.code === appleAuth.Error.CANCELED) return null;
      throw error;
    });
  if (!reply) return null;
  if (!reply.identityToken) throw new Error('Apple gave no identity token');

  // Apple gives the name on the first sign-in only, and never inside the token.
  const name = [reply.fullName?.givenName, reply.fullName?.familyName].filter(Boolean).join(' ');
  return {
    idToken: reply.identityToken,
    nonce: reply.nonce,
    authorizationCode: reply.authorizationCode ?? undefined,
    name: name || undefined,
  };
};

export const createAppleSignIn = (): IdentityProvider | null =>
  appleAuth.isSupported ? {signIn} : null;
