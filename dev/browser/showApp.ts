import {AppRegistry} from 'react-native';
import {PreviewApp} from './PreviewApp';
import {previewSettings} from './previewSettings';

document.body.classList.toggle('notch', previewSettings.hasNotch);

AppRegistry.registerComponent('Patli', () => PreviewApp);
AppRegistry.runApplication('Patli', {rootTag: document.getElementById('root')});
