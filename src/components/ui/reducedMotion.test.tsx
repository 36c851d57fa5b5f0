import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  getAnimatedStyle,
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { createI18n } from '../../i18n/createI18n';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';
import { Touchable } from './Touchable';

// The hook reads the system's setting once, at import, and ignores `ReducedMotionConfig`.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** A few frames, which is less than any animation lasts. */
const SAMPLE_INTERVAL_MS = 50;
const i18n = createI18n();

// The library declares this function with the signature of its stub for the web.
const readAnimatedStyle: (element: object) => unknown = getAnimatedStyle;

/** Returns whether any animated style on the screen changes between two samples. */
async function detectMotion(): Promise<boolean> {
  async function sampleStyles() {
    await act(() => jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS));
    const elements = screen.container.queryAll(({ props }) => 'jestAnimatedStyle' in props);
    return JSON.stringify(elements.map(readAnimatedStyle));
  }
  return (await sampleStyles()) !== (await sampleStyles());
}

describe.each([
  { setting: 'off', isReduced: false },
  { setting: 'on', isReduced: true },
])('With reduced motion $setting', ({ isReduced }) => {
  const verb = isReduced ? 'does not animate' : 'animates';

  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
        <NavigationContainer>{children}</NavigationContainer>
      </I18nextProvider>
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    // `ReducedMotionConfig` warns that it overrides the system's setting.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });

  it(`${verb} a press`, async () => {
    await render(<Touchable>{null}</Touchable>, { wrapper: Providers });

    await fireEvent(screen.getByRole('button'), 'pressIn');

    expect(await detectMotion()).toBe(!isReduced);
  });

  it(`${verb} a skeleton`, async () => {
    await render(<Skeleton>{null}</Skeleton>, { wrapper: Providers });

    expect(await detectMotion()).toBe(!isReduced);
  });

  it(`${verb} a sheet that opens`, async () => {
    await render(
      <Sheet isOpen title="Title" onClose={jest.fn()}>
        {null}
      </Sheet>,
      { wrapper: Providers },
    );

    expect(await detectMotion()).toBe(!isReduced);
  });

  it(`${verb} the segmented control`, async () => {
    const options = ['map', 'list'].map((value) => ({ value, label: value }));
    const props = { options, onChange: jest.fn() };
    await render(<SegmentedControl {...props} value="map" />, { wrapper: Providers });

    await screen.rerender(<SegmentedControl {...props} value="list" />);

    expect(await detectMotion()).toBe(!isReduced);
  });
});
