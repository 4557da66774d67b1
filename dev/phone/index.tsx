import {type ReactNode, useMemo} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import type {BuildSettings} from '../../src/shared/native/buildSettings';
import type {DeviceServices} from '../../src/shared/native/deviceServices';
import {NativePinMap} from '../../src/shared/native/NativePinMap';
import {NativeWebPage} from '../../src/shared/native/NativeWebPage';
import {createPhoneServices} from '../../src/shared/native/phoneServices';
import {createPollingPush} from '../devices/pollingPush';
import {createAccountAlert} from './accountAlert';

const services = createPhoneServices();

const createDebugDevice = (apiUrl: string): DeviceServices => ({
  ...services,
  PinMap: props => <NativePinMap {...props} provider="system" />,
  WebPage: props => <NativeWebPage {...props} allowsHttp />,
  push: createPollingPush(apiUrl, services.notifier.display),
  apple: services.apple && createAccountAlert(apiUrl, 'apple'),
  google: createAccountAlert(apiUrl, 'google'),
  reportCrash: console.error,
});

const DebugApp = ({apiHost}: BuildSettings): ReactNode => {
  const apiUrl = `http://${apiHost}`;
  const device = useMemo(() => createDebugDevice(apiUrl), [apiUrl]);
  return <App device={device} apiUrl={apiUrl} />;
};

AppRegistry.registerComponent(name, () => DebugApp);
