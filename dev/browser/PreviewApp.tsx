import type {Language} from '@patli/domain';
import {type ReactNode, useEffect, useState} from 'react';
import {App} from '../../App';
import {chooseLanguage} from '../../src/features/localisation/language';
import {TextScaleContext} from '../../src/shared/theme/ThemeProvider';
import {createBrowserDevice} from '../devices/browserDevice';
import './accessibilityStubs';
import {previewSettings} from './previewSettings';

declare global {
  /** Lets the screenshot run change these settings without losing the screen's state. */
  var previewControls: {
    setLanguage: (language: Language) => void;
    setTextScale: (textScale: number) => void;
  };
}

const device = createBrowserDevice(previewSettings.apiUrl);

export const PreviewApp = (): ReactNode => {
  const [textScale, setTextScale] = useState(previewSettings.textScale);
  useEffect(() => {
    globalThis.previewControls = {setLanguage: chooseLanguage, setTextScale};
  }, []);
  return (
    <TextScaleContext value={textScale}>
      <App device={device} apiUrl={previewSettings.apiUrl} />
    </TextScaleContext>
  );
};
