const readSystemTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const createFakeDeviceLocale = ({
  uses24HourClock = true,
  decimalSeparator = '.',
  readTimeZone = readSystemTimeZone,
} = {}) => ({
  readLocale: () => ({
    timeZone: readTimeZone(),
    uses24HourClock,
    decimalSeparator,
  }),
});
