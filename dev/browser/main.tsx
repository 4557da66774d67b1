import {AppRegistry, TextInput} from 'react-native';
import {App} from '../../App';

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its older name.
Object.assign(TextInput.State, {currentlyFocusedInput: () => document.activeElement});

AppRegistry.registerComponent('Patli', () => App);
AppRegistry.runApplication('Patli', {rootTag: document.getElementById('root')});
