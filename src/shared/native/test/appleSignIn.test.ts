import {NativeModules} from 'react-native';

const apple = {performRequest: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn()};
NativeModules.RNAppleAuthModule = apple;
const {createAppleSignIn} = require('../appleSignIn');

const reply = {identityToken: 'jwt', nonce: 'raw', authorizationCode: 'code'};
const signIn = () => createAppleSignIn().signIn();

beforeEach(() => (apple.isSupported = true));

test.each([
  [{givenName: 'Ana', familyName: 'Ruiz'}, 'Ana Ruiz'],
  [{givenName: null, familyName: null}, undefined],
])('the name %j goes to the server with the unhashed nonce', async (fullName, name) => {
  apple.performRequest.mockResolvedValue({...reply, fullName});
  expect(await signIn()).toEqual({idToken: 'jwt', nonce: 'raw', authorizationCode: 'code', name});
  expect(apple.performRequest.mock.lastCall[0].nonceEnabled).toBe(true);
});

test('backing out is null, and any other failure an error', async () => {
  apple.performRequest
    .mockRejectedValueOnce({code: '1001'})
    .mockRejectedValueOnce({code: '1004'})
    .mockResolvedValueOnce({...reply, identityToken: null});
  expect(await signIn()).toBeNull();
  await expect(signIn()).rejects.toEqual({code: '1004'});
  await expect(signIn()).rejects.toThrow('no identity token');
});

test('a phone without it offers none', () => {
  apple.isSupported = false;
  expect(createAppleSignIn()).toBeNull();
});
