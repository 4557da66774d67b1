import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

const location = {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = location;
const {locatePhone} = require('../locatePhone');

const FOUND = {status: 'found', position: {lat: 19.41, lng: -99.16}};

const answerWith = (precise, approximate = precise) => {
  location.requestAuthorization.mockResolvedValue(precise);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': precise,
    'android.permission.ACCESS_COARSE_LOCATION': approximate,
  });
};

const ANSWERS = {
  ios: [
    [['granted'], FOUND],
    [['denied'], {status: 'denied'}],
    [['restricted'], {status: 'denied'}],
    [['disabled'], {status: 'unavailable'}],
  ],
  android: [
    [['granted'], FOUND],
    [['denied', 'granted'], FOUND],
    [['denied'], {status: 'denied'}],
    [['never_ask_again'], {status: 'denied'}],
  ],
};

test.each(ANSWERS[Platform.OS])('the answer %j gives %j', async (answers, result) => {
  answerWith(...answers);
  location.getCurrentPosition.mockImplementation((_options, succeed) =>
    succeed({coords: {latitude: 19.41, longitude: -99.16, accuracy: 65}}),
  );
  expect(await locatePhone()).toEqual(result);
});

test.each([[1, 'denied'], ...[2, 3, 4, 5, -1].map(code => [code, 'unavailable'])])(
  'position error %i is %s',
  async (code, status) => {
    answerWith('granted');
    location.getCurrentPosition.mockImplementation((_options, _succeed, fail) => fail({code}));
    expect(await locatePhone()).toEqual({status});
  },
);
