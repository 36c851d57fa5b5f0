import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { RefreshControlProps, Role } from 'react-native';

import { advanceTime } from './testApp';

/** Presses the control with `role` and the accessible `name`, and lets the app respond. */
export async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function openTab(name: string): Promise<void> {
  return press(new RegExp(`^${name}`), 'tab');
}

/** Replaces the text of the input with `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Pulls down the list of the screen that is in front. */
export async function pullToRefresh(): Promise<void> {
  const scrollView = screen.container
    .queryAll(
      (element) =>
        element.props.refreshControl !== undefined && !isHiddenFromAccessibility(element),
    )
    .at(-1);
  if (!scrollView) throw new Error('No visible scroll view has a refreshControl.');
  const { props } = scrollView.props.refreshControl as ReactElement<RefreshControlProps>;
  await act(() => void props.onRefresh?.());
  await advanceTime(0);
}
