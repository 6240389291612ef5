import { fireEvent, render, screen } from '@testing-library/react-native';

import { InlineDatePicker } from './InlineDatePicker';

function renderPicker(props) {
  render(
    <InlineDatePicker
      mode="datetime"
      value={new Date(2027, 0, 9)}
      label="Reminder"
      locale="en-US"
      accentColor="#BD346B"
      colorScheme="light"
      onChange={jest.fn()}
      {...props}
    />,
  );
  return screen.getByLabelText('Reminder');
}

describe('InlineDatePicker', () => {
  it('calls onChange with the date of the native event', () => {
    const onChange = jest.fn();
    const date = new Date(2027, 1, 6, 9);

    fireEvent(renderPicker({ onChange }), 'change', { nativeEvent: { timestamp: date.getTime() } });

    expect(onChange.mock.calls).toEqual([[date]]);
  });

  it("gives the native view the app's locale and color scheme", () => {
    const picker = renderPicker({ locale: 'ja-JP', colorScheme: 'dark' });

    expect(picker.props).toMatchObject({ locale: 'ja-JP', themeVariant: 'dark' });
  });

  it('gives the native view minimumDate', () => {
    const minimumDate = new Date(2027, 0, 1);

    expect(renderPicker({ minimumDate })).toHaveProp('minimumDate', minimumDate.getTime());
  });
});
