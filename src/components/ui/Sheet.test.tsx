import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createI18n } from '../../i18n/createI18n';
import { Sheet } from './Sheet';
import { Text } from './Text';

const i18n = createI18n();
const onClose = jest.fn();

function TestSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <Sheet isOpen={isOpen} title="Title" onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      </NavigationContainer>
    </I18nextProvider>
  );
}

async function dragDown(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { translationY },
      { translationY },
      { translationY },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  onClose.mockClear();
  await render(<TestSheet isOpen />);
});

describe('Sheet', () => {
  it("closes on Android's back button", async () => {
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

    await fireEvent(modal!, 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on a tap outside', async () => {
    await fireEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when VoiceOver activates the scrim', async () => {
    const scrim = screen.getByLabelText('Close', { includeHiddenElements: true });

    await fireEvent(scrim, 'accessibilityTap');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on a long drag down', async () => {
    await dragDown(200);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a short drag', async () => {
    await dragDown(20);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('dismisses the keyboard as it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await render(<TestSheet isOpen />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('removes its content once it has slid out', async () => {
    await screen.rerender(<TestSheet isOpen={false} />);
    expect(screen.getByText('Content')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(300));

    expect(screen.queryByText('Content')).toBeNull();
  });
});
