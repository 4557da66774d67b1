const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const NOT_THE_APP = [
  'android',
  'ios',
  'vendor',
  'server',
  'backoffice',
  'e2e',
  'bench',
  'domain/dist',
  'dev/seed',
  'dev/server',
];

const root = __dirname.replace(/\W/g, '\\$&');
const folders = NOT_THE_APP.join('|').replaceAll('/', '[\\\\/]');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: new RegExp(`^${root}[\\\\/](${folders})[\\\\/]`)},
});
