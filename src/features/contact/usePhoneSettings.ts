import {focusManager} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useDevice} from '../../shared/native/DeviceContext';

/**
 * Opens the app's page in the phone's settings, and calls back on the return from there alone:
 * Android's permission dialog also sends the app behind, and must not lead to a second dialog.
 */
export const usePhoneSettings = (onReturn: () => void): (() => void) => {
  const {links} = useDevice();
  const isInSettings = useRef(false);
  const noteFocus = useEffectEvent((isInFront: boolean) => {
    if (!isInFront || !isInSettings.current) return;
    isInSettings.current = false;
    onReturn();
  });
  useEffect(() => focusManager.subscribe(isInFront => noteFocus(isInFront)), []);
  return () => {
    isInSettings.current = true;
    void links.openSettings();
  };
};
