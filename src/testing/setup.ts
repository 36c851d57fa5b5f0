import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock of `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomUUID,
}));

// An icon is a hidden glyph, which Testing Library would count as part of a control's name.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Hermes lacks these, so the tests must not have them either.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
