import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5_000 });

// React's development build captures a stack for each element. This is Node's default, and Jest's is 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Only findBy and waitFor advance the clock, so no result depends on the date or the machine's speed.
  jest.useFakeTimers({
    now: new Date('2027-01-08T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  // The whole app runs, so background sync renders between a test's own steps.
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
