import {type ReactNode, useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {CameraAccess, CameraViewProps, Scanner} from '../../src/shared/native/deviceServices';

const FRAME_MS = 100;

const openCamera = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});

const closeCamera = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

const requestAccess = async (): Promise<CameraAccess> => {
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
};

const scan = async (
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (code: string) => void,
): Promise<void> => {
  const {readBarcode} = await import('./readBarcode');
  const stream = await openCamera();
  if (signal.aborted) return closeCamera(stream);
  video.srcObject = stream;
  const timer = setInterval(() => {
    const code = readBarcode(video);
    if (code) onCode(code);
  }, FRAME_MS);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    closeCamera(stream);
  });
};

const WebcamView = ({isActive, isTorchOn, onCode, onError, style}: CameraViewProps): ReactNode => {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !video.current) return;
    const session = new AbortController();
    scan(video.current, session.signal, code => report(code)).catch(() => fail());
    return () => session.abort();
  }, [isActive]);

  return (
    <View style={style}>
      <video
        ref={video}
        data-testid="camera"
        data-torch={isTorchOn}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{...styles.video, filter: isTorchOn ? 'brightness(1.3)' : undefined}}
      />
    </View>
  );
};

export const webcamScanner: Scanner = {requestAccess, CameraView: WebcamView};

const styles = {
  video: {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'},
} as const;
