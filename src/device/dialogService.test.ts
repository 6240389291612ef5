import { Alert } from 'react-native';

import { dialogService } from './dialogService';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

function openDialog(overrides = {}) {
  const result = dialogService.requestConfirmation({
    title: 'Delete Camera?',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    ...overrides,
  });
  // Android makes the last button the positive one.
  const [title, message, [cancelButton, confirmButton], options] = showAlert.mock.lastCall;
  return { result, title, message, cancelButton, confirmButton, options };
}

describe('requestConfirmation', () => {
  it('shows the texts of the request', () => {
    expect(openDialog({ message: 'Its deposits go too.' })).toMatchObject({
      title: 'Delete Camera?',
      message: 'Its deposits go too.',
      cancelButton: { text: 'Keep' },
      confirmButton: { text: 'Delete' },
    });
  });

  it.each([
    [true, 'destructive'],
    [false, 'default'],
  ])('maps isDestructive %s to the button style %s', (isDestructive, expectedStyle) => {
    expect(openDialog({ isDestructive }).confirmButton.style).toBe(expectedStyle);
  });

  it('returns true for the confirm button', async () => {
    const { result, confirmButton } = openDialog();

    confirmButton.onPress();

    expect(await result).toBe(true);
  });

  it('returns false for the cancel button', async () => {
    const { result, cancelButton } = openDialog();

    cancelButton.onPress();

    expect(await result).toBe(false);
  });

  it('returns false when the dialog is dismissed', async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    expect(await result).toBe(false);
  });

  it("can be dismissed with Android's back button", () => {
    expect(openDialog().options.cancelable).toBe(true);
  });
});
