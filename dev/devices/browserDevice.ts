import type {DeviceServices} from '../../src/shared/native/deviceServices';
import {createAccountChooser} from './accountChooser';
import {createBannerNotifier} from './bannerNotifier';
import {watchBrowserConnection} from './browserConnection';
import {browserLinks} from './browserLinks';
import {locateBrowser} from './browserLocation';
import {browserStorage} from './browserStorage';
import {DateInputPicker} from './DateInputPicker';
import {FramePage} from './FramePage';
import {createPollingPush} from './pollingPush';
import {SketchMap} from './SketchMap';
import {webcamScanner} from './webcamScanner';

export const createBrowserDevice = (apiUrl: string): DeviceServices => {
  const notifier = createBannerNotifier();
  return {
    secureStorage: browserStorage,
    scanner: webcamScanner,
    PinMap: SketchMap,
    locate: locateBrowser,
    WebPage: FramePage,
    DayPicker: DateInputPicker,
    notifier,
    push: createPollingPush(apiUrl, notifier.display),
    apple: createAccountChooser(apiUrl, 'apple'),
    google: createAccountChooser(apiUrl, 'google'),
    links: browserLinks,
    watchConnection: watchBrowserConnection,
    reportCrash: error => console.error('Crash report:', error),
  };
};
