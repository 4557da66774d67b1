import {AppRegistry} from 'react-native';
import {PreviewApp} from './PreviewApp';
import {previewSettings} from './previewSettings';
import {suppressClickAfterDrag} from './suppressClickAfterDrag';

document.body.classList.toggle('notch', previewSettings.hasNotch);
suppressClickAfterDrag();

AppRegistry.registerComponent('Patli', () => PreviewApp);
AppRegistry.runApplication('Patli', {rootTag: document.getElementById('root')});
