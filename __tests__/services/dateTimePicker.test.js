import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import AndroidDateTimePicker from '../../src/services/dateTimePicker/AndroidDateTimePicker';
import IosDateTimePicker from '../../src/services/dateTimePicker/IosDateTimePicker';
import {createTestStore} from '../support/testStore';

const PICKED_DATE = new Date('2027-01-09T20:30');

const createProps = () => ({
  mode: 'time',
  title: 'Reminder time',
  value: new Date('2027-01-09T19:00'),
  uses24HourClock: false,
  onConfirm: jest.fn(),
  onClose: jest.fn(),
});

const spyOnAndroidDialog = () =>
  jest.spyOn(DateTimePickerAndroid, 'open').mockReset().mockImplementation();

test.each([
  ['Done', [[PICKED_DATE]]],
  ['Cancel', []],
])('on iOS, %s after a change confirms %j', async (label, expectedCalls) => {
  const {store} = await createTestStore();
  const props = createProps();
  render(
    <Provider store={store}>
      <IosDateTimePicker {...props} />
    </Provider>,
  );
  fireEvent(screen.getByTestId('native-picker'), 'change', {
    nativeEvent: {timestamp: PICKED_DATE.getTime()},
  });

  fireEvent.press(screen.getByRole('button', {name: label}));

  expect(props.onConfirm.mock.calls).toEqual(expectedCalls);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('on Android, a second render does not reopen the dialog', () => {
  const openDialog = spyOnAndroidDialog();
  render(<AndroidDateTimePicker {...createProps()} />);

  screen.rerender(<AndroidDateTimePicker {...createProps()} />);

  expect(openDialog.mock.calls).toMatchObject([
    [{mode: 'time', is24Hour: false}],
  ]);
});

test('on Android, the dialog’s value is confirmed', () => {
  const openDialog = spyOnAndroidDialog();
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);

  openDialog.mock.calls[0][0].onValueChange({}, PICKED_DATE);

  expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});
