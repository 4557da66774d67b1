import {act, render, screen} from '@testing-library/react-native';
import {useCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {cameraScanner} from '../cameraScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  VisionCamera: {},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const givePhone = ({status, answer, camera = {id: '0'}}) =>
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    createDeviceFactory: async () => ({getDefaultCamera: () => camera}),
    requestCameraPermission: jest.fn(async () => {
      VisionCamera.cameraPermissionStatus = answer;
      return answer === 'authorized';
    }),
  });

const showCamera = (device, props) => {
  useCameraDevice.mockReturnValue(device);
  render(<cameraScanner.CameraView isActive isTorchOn {...props} />);
};

test.each([
  {status: 'not-determined', answer: 'authorized', access: 'granted'},
  {status: 'not-determined', answer: 'denied', access: 'denied'},
  {status: 'not-determined', answer: 'not-determined', access: 'denied'},
  {status: 'authorized', access: 'granted'},
  {status: 'denied', access: 'denied'},
  {status: 'restricted', access: 'denied'},
])('$status, answered $answer, is $access', async ({access, ...phone}) => {
  givePhone(phone);
  expect(await cameraScanner.requestAccess()).toBe(access);
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(phone.answer ? 1 : 0);
});

test('a phone with no back camera is not asked for permission', async () => {
  givePhone({status: 'not-determined', camera: null});
  expect(await cameraScanner.requestAccess()).toBe('unavailable');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('retail codes are reported, and unreadable ones skipped', () => {
  const onCode = jest.fn();
  showCamera({}, {onCode});
  const [output] = screen.root.props.outputs;
  output.onBarcodeScanned([{rawValue: undefined}, {rawValue: '7501000000012'}]);
  expect(output.barcodeFormats).toEqual(['ean-13', 'upc-a', 'ean-8']);
  expect(onCode.mock.calls).toEqual([['7501000000012']]);
});

test.each([
  {hasTorch: true, torchMode: 'on'},
  {hasTorch: false, torchMode: undefined},
])(
  'the torch is $torchMode once a camera with hasTorch $hasTorch runs',
  ({hasTorch, torchMode}) => {
    showCamera({hasTorch});
    expect(screen.root.props.torchMode).toBeUndefined();
    act(() => screen.root.props.onStarted());
    expect(screen.root.props.torchMode).toBe(torchMode);
  },
);

test('nothing is drawn while the cameras load', () => {
  showCamera(undefined);
  expect(screen.toJSON()).toBeNull();
});
