import {NativeModules, Platform} from 'react-native';

const google = {
  getConstants: () => ({SIGN_IN_CANCELLED: '12501'}),
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
NativeModules.RNGoogleSignin = google;
const {createGoogleSignIn} = require('../googleSignIn');

const isAndroid = Platform.OS === 'android';
const {signIn} = createGoogleSignIn({googleWebClientId: 'web', googleIosClientId: 'ios'});

test("a sign-in gives a token for the server's client and leaves no Google session", async () => {
  google.signIn.mockResolvedValue({idToken: 'jwt', user: {name: 'Ana Ruiz'}});
  expect(await signIn()).toEqual({idToken: 'jwt', name: 'Ana Ruiz'});
  expect(google.configure).toHaveBeenCalledWith({webClientId: 'web', iosClientId: 'ios'});
  expect(google.playServicesAvailable).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(google.signOut).toHaveBeenCalledTimes(1);
});

test('backing out is null, and any other failure an error', async () => {
  google.signIn
    .mockRejectedValueOnce({code: '12501'})
    .mockRejectedValueOnce({code: '10'})
    .mockResolvedValueOnce({idToken: null, user: {name: null}});
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toEqual({code: '10'});
  await expect(signIn()).rejects.toThrow('no identity token');
});

test('a build without the client ids that its platform needs offers none', () => {
  expect(createGoogleSignIn({googleWebClientId: '', googleIosClientId: 'ios'})).toBeNull();
  expect(createGoogleSignIn({googleWebClientId: 'web'}) !== null).toBe(isAndroid);
});
