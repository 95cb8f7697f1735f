/* global afterEach */
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-webview', () => require('./fakeWebView'));
// React Native warns about this deprecated module each time the drawer library is imported.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});

require('react-native-reanimated').setUpTests();

// Testing Library's own cleanup first yields to the event loop, where the timers of lists, tabs and
// animations would update state outside act(). This hook is registered first, so it runs before it.
afterEach(() => require('@testing-library/react-native').cleanupAsync());
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
