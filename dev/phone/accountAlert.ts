import {Alert} from 'react-native';
import type {IdentityProvider} from '../../src/shared/native/deviceServices';
import {issueIdentity, PROVIDER_NAMES, type TestIdentity} from '../devices/issueIdentity';

export const createAccountAlert = (
  apiUrl: string,
  provider: TestIdentity['provider'],
): IdentityProvider => ({
  signIn: async () => {
    const email = `${provider}@patli.test`;
    const isAccepted = await new Promise(resolve =>
      Alert.alert(`${PROVIDER_NAMES[provider]} test account`, email, [
        {text: 'Cancel', style: 'cancel', onPress: () => resolve(false)},
        {text: 'OK', onPress: () => resolve(true)},
      ]),
    );
    return isAccepted ? issueIdentity(apiUrl, {provider, email}) : null;
  },
});
