import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TestApp } from '../testing/testApp';

jest.mock('react-native-safe-area-context', () => {
  const { default: mock } = jest.requireActual<{ default: object }>(
    'react-native-safe-area-context/jest/mock',
  );
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const insets = { top: 24, right: 0, bottom: 48, left: 0 };
  return { ...mock, initialWindowMetrics: { frame, insets } };
});

const isIos = Platform.OS === 'ios';

beforeEach(() => new TestApp().launch());

describe('TabBar', () => {
  it("stays clear of the system's navigation area", () => {
    const tabBar = screen.getByRole('tab', { name: 'Me' }).parent;

    expect(tabBar).toHaveStyle({ paddingBottom: isIos ? 40 : 48 });
  });

  it('names the role in the value where the platform has no tab role', () => {
    const { accessibilityValue } = screen.getByRole('tab', { name: 'Live' }).props;

    expect(accessibilityValue).toEqual({ text: isIos ? 'tab, 2 of 5' : undefined });
  });
});
