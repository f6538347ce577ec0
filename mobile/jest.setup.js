require('react-native-gesture-handler/jestSetup');
const reactNative = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

// The test renderer has no layout. In a viewport of this height, a list mounts up to 50 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// React Native's own switch for tests: each Animated transition ends as soon as it starts.
reactNative.Platform.constants.isDisableAnimations = true;

// React Native warns on access to this deprecated stub, which the stack navigator uses if it exists.
delete reactNative.InteractionManager;

// The preset's version is a jest.fn, which records each of React's many calls.
performance.now = Date.now;
