import {decodeMonth} from '../../src/domain/careEventIndex';

// The household with every month as an array of events, so that a loaded
// household can be compared with one that was built in memory.
export const selectDecodedHousehold = ({household}) => ({
  ...household,
  careEventsByMonth: Object.fromEntries(
    Object.entries(household.careEventsByMonth).map(([month, events]) => [
      month,
      decodeMonth(events),
    ]),
  ),
});
