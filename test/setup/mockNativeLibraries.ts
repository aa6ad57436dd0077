import '@shopify/flash-list/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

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
