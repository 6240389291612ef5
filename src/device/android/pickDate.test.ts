import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';

import { pickDate } from './pickDate';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 0, 9, 12, 30);
const openDialog = DateTimePickerAndroid.open;

/** A native dialog replaces only its own fields of the value that it was given. */
function confirmNextDialog(fields) {
  openDialog.mockImplementationOnce((options) =>
    options.onValueChange({}, set(options.value, fields)),
  );
}

function dismissNextDialog() {
  openDialog.mockImplementationOnce((options) => options.onDismiss());
}

function listOpenedModes() {
  return openDialog.mock.calls.map(([options]) => options.mode);
}

beforeEach(() => openDialog.mockClear());

describe('pickDate', () => {
  it('opens only the date dialog for the mode "date"', async () => {
    confirmNextDialog({ month: 3, date: 3 });

    expect(await pickDate({ mode: 'date', value })).toEqual(new Date(2027, 3, 3, 12, 30));
    expect(listOpenedModes()).toEqual(['date']);
  });

  it('combines the date dialog and then the time dialog for the mode "datetime"', async () => {
    confirmNextDialog({ month: 3, date: 3 });
    confirmNextDialog({ hours: 9, minutes: 5 });

    expect(await pickDate({ mode: 'datetime', value })).toEqual(new Date(2027, 3, 3, 9, 5));
    expect(listOpenedModes()).toEqual(['date', 'time']);
  });

  it('returns null without a time dialog when the date dialog is dismissed', async () => {
    dismissNextDialog();

    expect(await pickDate({ mode: 'datetime', value })).toBeNull();
    expect(listOpenedModes()).toEqual(['date']);
  });

  it('returns null when the time dialog is dismissed', async () => {
    confirmNextDialog({ date: 10 });
    dismissNextDialog();

    expect(await pickDate({ mode: 'datetime', value })).toBeNull();
  });

  it('passes minimumDate and maximumDate to the date dialog', async () => {
    const range = { minimumDate: new Date(2027, 0, 1), maximumDate: new Date(2027, 0, 31) };
    dismissNextDialog();

    await pickDate({ mode: 'date', value, ...range });

    expect(openDialog).toHaveBeenCalledWith(expect.objectContaining(range));
  });

  it('rejects when the dialog cannot open', async () => {
    openDialog.mockImplementationOnce((options) => options.onError(new Error('No activity')));

    await expect(pickDate({ mode: 'date', value })).rejects.toThrow('No activity');
  });
});
