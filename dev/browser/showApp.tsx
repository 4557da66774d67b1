import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {TextScaleContext} from '../../src/shared/theme/ThemeProvider';
import {createBrowserDevice} from '../devices/browserDevice';
import {previewSettings} from './previewSettings';

const {apiUrl, textScale, hasNotch} = previewSettings;
const device = createBrowserDevice(apiUrl);

document.body.classList.toggle('notch', hasNotch);

AppRegistry.registerComponent('Patli', () => () => (
  <TextScaleContext value={textScale}>
    <App device={device} apiUrl={apiUrl} />
  </TextScaleContext>
));
AppRegistry.runApplication('Patli', {rootTag: document.getElementById('root')});
