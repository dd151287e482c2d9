// As under Metro, the app's own files get uniwind's components when they ask for React Native's.
const resolve = require('@react-native/jest-preset/jest/resolver');
const path = require('node:path');

const APP_FOLDERS = ['app', 'src'].map((folder) => path.resolve(folder));
// The preset has already mapped the package's name to its folder.
const REACT_NATIVE = path.resolve('node_modules/react-native');

module.exports = (request, options) => {
  const isFromApp = APP_FOLDERS.some((folder) => options.basedir.startsWith(folder));
  if (!isFromApp || path.resolve(request) !== REACT_NATIVE) return resolve(request, options);
  return resolve('uniwind/components', { ...options, conditions: ['react-native'] });
};
