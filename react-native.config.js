module.exports = {
  dependencies: {
    // Its build phase fails without Firebase's file, so ios/scripts runs it for releases only.
    '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': {platforms: {android: null}},
  },
};
