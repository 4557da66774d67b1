import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {useDevice} from '../../shared/native/DeviceContext';
import type {CameraAccess} from '../../shared/native/deviceServices';
import {usePhoneSettings} from '../contact/usePhoneSettings';

export type Camera = {
  state: CameraAccess | 'asking' | 'failed';
  isAppInFront: boolean;
  noteFailure: () => void;
  restart: () => void;
  openSettings: () => void;
};

export const useCameraAccess = (): Camera => {
  const {scanner} = useDevice();
  const [state, setState] = useState<Camera['state']>('asking');
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const restart = (): void => setState('asking');
  const openSettings = usePhoneSettings(restart);

  useEffect(() => {
    if (state === 'asking') scanner.requestAccess().then(setState, () => setState('failed'));
  }, [state, scanner]);

  return {
    state,
    isAppInFront,
    noteFailure: () => setState('failed'),
    restart,
    openSettings,
  };
};
