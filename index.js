import {useMemo} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {startCrashReports} from './src/shared/native/crashReports';
import {createGoogleSignIn} from './src/shared/native/googleSignIn';
import {createPhoneServices} from './src/shared/native/phoneServices';

const services = {...createPhoneServices(), push: null, reportCrash: startCrashReports()};

/** @param {import('./src/shared/native/buildSettings').BuildSettings} settings */
const ReleaseApp = settings => {
  const device = useMemo(() => ({...services, google: createGoogleSignIn(settings)}), [settings]);
  return <App device={device} apiUrl={`https://${settings.apiHost}`} />;
};

AppRegistry.registerComponent(name, () => ReleaseApp);
