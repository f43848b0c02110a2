import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setWindowSize } from './setWindowSize';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so the app must work without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Locale', 'ListFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  // The test catalog's day shift is running at this time.
  jest.useFakeTimers({
    now: new Date('2026-07-13T10:42:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  setWindowSize('phone');
});
