import {AccessibilityInfo} from 'react-native';

// react-native-web lacks these two methods, which address a phone's screen reader.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};
