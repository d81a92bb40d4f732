import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.replaceProperty(Platform, 'OS', 'android');
const TimePicker = require('../../src/adapters/TimePicker').default;

const INITIAL_TIME = new Date('2027-01-12T18:00');
const CHOSEN_TIME = new Date('2027-01-12T19:30');

async function renderTwice() {
  const onChange = jest.fn();
  const view = await render(
    <TimePicker mode="time" value={INITIAL_TIME} onChange={jest.fn()} />,
  );
  await view.rerender(
    <TimePicker mode="time" value={INITIAL_TIME} onChange={onChange} />,
  );
  return { view, onChange };
}

beforeEach(() => jest.clearAllMocks());

it('opens the Android dialog once across renders', async () => {
  await renderTwice();

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'time', value: INITIAL_TIME }],
  ]);
});

it('passes the chosen time to the latest onChange', async () => {
  const { onChange } = await renderTwice();

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_TIME);

  expect(onChange.mock.calls).toEqual([[CHOSEN_TIME]]);
});

it('closes the Android dialog on unmount', async () => {
  const { view } = await renderTwice();

  await view.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

it('opens the Android date dialog with its earliest date', async () => {
  await render(
    <TimePicker mode="date" value={CHOSEN_TIME} minimumDate={INITIAL_TIME} />,
  );

  expect(DateTimePickerAndroid.open.mock.lastCall).toMatchObject([
    { mode: 'date', minimumDate: INITIAL_TIME },
  ]);
});
