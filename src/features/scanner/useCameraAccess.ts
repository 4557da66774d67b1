import {focusManager} from '@tanstack/react-query';
import {useEffect, useRef, useState, useSyncExternalStore} from 'react';
import {useDevice} from '../../shared/native/DeviceContext';
import type {CameraAccess} from '../../shared/native/deviceServices';

export type Camera = {
  state: CameraAccess | 'asking' | 'failed';
  isAppInFront: boolean;
  noteFailure: () => void;
  restart: () => void;
  openSettings: () => void;
};

export const useCameraAccess = (): Camera => {
  const {scanner, links} = useDevice();
  const [state, setState] = useState<Camera['state']>('asking');
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInSettings = useRef(false);

  useEffect(() => {
    if (state === 'asking') scanner.requestAccess().then(setState, () => setState('failed'));
  }, [state, scanner]);

  // Android's own permission dialog also sends the app behind, and must not lead to a second one.
  useEffect(() => {
    if (!isAppInFront || !isInSettings.current) return;
    isInSettings.current = false;
    setState('asking');
  }, [isAppInFront]);

  return {
    state,
    isAppInFront,
    noteFailure: () => setState('failed'),
    restart: () => setState('asking'),
    openSettings: () => {
      isInSettings.current = true;
      void links.openSettings();
    },
  };
};
