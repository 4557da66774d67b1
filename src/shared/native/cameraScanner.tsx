import {type ReactNode, useState} from 'react';
import {Camera, useCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {CameraAccess, CameraViewProps, Scanner} from './deviceServices';

const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'ean-8'];

const requestAccess = async (): Promise<CameraAccess> => {
  const cameras = await VisionCamera.createDeviceFactory().catch(() => null);
  if (!cameras?.getDefaultCamera('back')) return 'unavailable';
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
};

const BarcodeCamera = ({
  isActive,
  isTorchOn,
  onCode,
  onError,
  style,
}: CameraViewProps): ReactNode => {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => {
      for (const {rawValue} of barcodes) if (rawValue) onCode(rawValue);
    },
    onError,
  });
  if (!device) return null;

  // Even "off" is an error on a camera that has no torch or is not running.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default, a SurfaceView, supports neither opacity nor layering.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
};

export const cameraScanner: Scanner = {requestAccess, CameraView: BarcodeCamera};
