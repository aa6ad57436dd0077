import '@shopify/flash-list/jestSetup';
import { View } from 'react-native';

// React Native's mock of View lacks this method of a native view.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

// The library's mock installs a requestAnimationFrame that renders a frame every millisecond.
// With React Native's polyfill an animation ends at once; Playwright tests the frames between.
jest.mock('react-native-worklets', () => {
  const { requestAnimationFrame } = globalThis;
  const worklets = jest.requireActual('react-native-worklets/src/mock');
  globalThis.requestAnimationFrame = requestAnimationFrame;
  return worklets;
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Testing Library includes an icon's glyph in the accessible name of its button. Phones do not.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
  const { createElement } = jest.requireActual('react');
  const { font, glyphMap } = jest.requireActual(
    '@expo/vector-icons/MaterialCommunityIcons'
  ).default;
  function Icon(props: { name: string }) {
    if (!(props.name in glyphMap)) {
      console.error(`name must be a MaterialCommunityIcons glyph, received ${props.name}`);
    }
    return createElement('Icon', props);
  }
  return { __esModule: true, default: Object.assign(Icon, { font, glyphMap }) };
});

// Testing Library replaces the fake timers when it loads. React's scheduler would keep the
// setImmediate of the discarded ones, and never render an update that starts outside act.
jest.mock('scheduler', () => {
  const { setImmediate } = globalThis;
  Object.assign(globalThis, { setImmediate: (callback: () => void) => setTimeout(callback, 0) });
  const scheduler = jest.requireActual('scheduler');
  Object.assign(globalThis, { setImmediate });
  return scheduler;
});
