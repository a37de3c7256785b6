import {DAY_MS} from '../utils/localDate';

const CACHE_PROBE_COUNT = 40;
const CACHE_PROBE_INTERVAL_MS = 60 * DAY_MS;

// Hermes caches UTC offsets for the life of the process (facebook/hermes#1751).
// A cache miss makes it read the time zone again, and its cache has fewer
// entries than this function reads.
const resetDateOffsetCache = () => {
  for (let index = 0; index < CACHE_PROBE_COUNT; index += 1) {
    new Date(Date.now() + index * CACHE_PROBE_INTERVAL_MS).getTimezoneOffset();
  }
};

// localize is react-native-localize.
export const createDeviceLocale = localize => {
  let previousTimeZone = localize.getTimeZone();

  const readLocale = () => {
    const timeZone = localize.getTimeZone();
    if (timeZone !== previousTimeZone) {
      previousTimeZone = timeZone;
      resetDateOffsetCache();
    }
    return {
      timeZone,
      uses24HourClock: localize.uses24HourClock(),
      decimalSeparator: localize.getNumberFormatSettings().decimalSeparator,
    };
  };

  return {readLocale};
};
