/* eslint-env jest */
// Doubles for the native libraries that component tests cannot load.

require('./fileDoubles');

// Reanimated itself stays real: its own mock hangs `userEvent`.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-keychain', () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service} = {}) => secrets.get(service) ?? false,
    setGenericPassword: async (username, password, {service} = {}) => {
      secrets.set(service, {service, username, password});
      return {service};
    },
    resetGenericPassword: async ({service} = {}) => secrets.delete(service),
  };
});

jest.mock('react-native-image-crop-picker', () => ({openPicker: jest.fn()}));
jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
  ViewType: {},
}));
jest.mock('../platform/keptFiles', () => ({
  openFiles: () => require('./memoryFiles').memoryFiles({}),
}));

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(async () => 'denied'),
  getCurrentPosition: jest.fn(),
}));

// The clustering library above it stays real.
jest.mock('react-native-maps', () => {
  const {Component, createElement} = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return {__esModule: true, default: MapView, Marker: 'Marker'};
});
