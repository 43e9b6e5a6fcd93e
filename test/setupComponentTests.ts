import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// With a cold cache, a wait for a screen includes compiling its modules.
configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack for each element. This is Node's default, and Jest's is 100.
Error.stackTraceLimit = 10;

// The whole app runs on real timers, so sync and debounced work render between a test's own steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@/components/shell/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/build/testing-library/mock-config').getMockContext('./app'),
}));

// Jest has no layout, so FlashList is given a fixed viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The test renderer has no native views, and the sheet warns when its list has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
