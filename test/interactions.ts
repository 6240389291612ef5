import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Finishes pending saves, their listeners and short animations. Toasts stay visible. */
export async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(300));
}

/** The last match is in the top layer, such as a sheet over a screen. */
export function getControl(name: string | RegExp, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1)!;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTimers();
}

export function selectOption(name: string | RegExp) {
  return pressControl(name, 'radio');
}

/** Touchable gives a tab the button role on iOS. */
export function selectTab(name: string) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Returns the screen reader labels of the mounted wish cards. */
export function listCardLabels(): string[] {
  return screen.queryAllByTestId('wish-card').map((card) => card.props.accessibilityLabel);
}

export function listCardTitles() {
  return listCardLabels().map((label) => label.split(',')[0]);
}
