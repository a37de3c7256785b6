import {createDeviceLocale} from '../../src/services/deviceLocale';

test('readLocale reports the phone’s current settings', () => {
  const localize = {
    getTimeZone: () => 'Europe/London',
    uses24HourClock: () => true,
    getNumberFormatSettings: () => ({decimalSeparator: ','}),
  };
  const deviceLocale = createDeviceLocale(localize);

  localize.getTimeZone = () => 'Europe/Berlin';

  expect(deviceLocale.readLocale()).toEqual({
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    decimalSeparator: ',',
  });
});
