import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import type {BuildSettings} from './buildSettings';
import type {IdentityProvider} from './deviceServices';

export const createGoogleSignIn = ({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: BuildSettings): IdentityProvider | null => {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;
  return {
    signIn: async () => {
      GoogleSignin.configure({webClientId, iosClientId});
      await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
      const reply = await GoogleSignin.signIn();
      if (reply.type === 'cancelled') return null;
      // Patli keeps its own session. Ending Google's lets the next person choose their account.
      await GoogleSignin.signOut();
      const {idToken, user} = reply.data;
      if (!idToken) throw new Error('Google gave no identity token');
      return {idToken, name: user.name ?? undefined};
    },
  };
};
