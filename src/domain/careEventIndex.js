// careEventsByMonth maps 'YYYY-MM' to the events whose localDate is in that
// month, oldest first. It has no entry for a month without events. A month loaded
// from storage is {encodedChunks} until it changes, so that a launch decodes
// only what Home shows. Read events through the functions of this file.
import {
  compareValues,
  countLeadingMatches,
  groupByKey,
  memoizeByReference,
} from '../utils/collections';
import {toMonth} from '../utils/localDate';
import {decodeCareEvents} from './careEventColumns';

const getEventMonth = event => toMonth(event.localDate);

const compareEvents = (left, right) =>
  compareValues(left.localDate, right.localDate) ||
  compareValues(left.at, right.at);

const decodeChunks = memoizeByReference(encodedChunks =>
  [].concat(...encodedChunks.map(decodeCareEvents)),
);

export const decodeMonth = (monthEvents = []) =>
  Array.isArray(monthEvents)
    ? monthEvents
    : decodeChunks(monthEvents.encodedChunks);

export const listEventsOnDate = (careEventsByMonth, date) => {
  const events = decodeMonth(careEventsByMonth[toMonth(date)]);
  const startIndex = countLeadingMatches(
    events,
    event => event.localDate < date,
  );
  let endIndex = startIndex;
  while (events[endIndex]?.localDate === date) {
    endIndex += 1;
  }
  return events.slice(startIndex, endIndex);
};

const countMonthEvents = monthEvents =>
  Array.isArray(monthEvents)
    ? monthEvents.length
    : monthEvents.encodedChunks.reduce((count, {ids}) => count + ids.length, 0);

export const countEvents = careEventsByMonth =>
  Object.values(careEventsByMonth).reduce(
    (count, monthEvents) => count + countMonthEvents(monthEvents),
    0,
  );

export const listAllEvents = careEventsByMonth =>
  Object.keys(careEventsByMonth)
    .sort()
    .flatMap(month => decodeMonth(careEventsByMonth[month]));

// Only the events after the earliest added one are sorted. A scoop has none.
const mergeEvents = (sortedEvents, addedEvents) => {
  const earliestEvent = addedEvents.reduce((earliest, event) =>
    compareEvents(event, earliest) < 0 ? event : earliest,
  );
  const index = countLeadingMatches(
    sortedEvents,
    event => compareEvents(event, earliestEvent) <= 0,
  );
  const laterEvents = sortedEvents.slice(index).concat(addedEvents);
  return sortedEvents.slice(0, index).concat(laterEvents.sort(compareEvents));
};

export const insertEvents = (careEventsByMonth, events) => {
  const result = {...careEventsByMonth};
  for (const [month, addedEvents] of groupByKey(events, getEventMonth)) {
    result[month] = mergeEvents(decodeMonth(result[month]), addedEvents);
  }
  return result;
};

export const deleteEvents = (careEventsByMonth, events) => {
  const deletedIds = new Set(events.map(event => event.id));
  const result = {...careEventsByMonth};
  for (const month of new Set(events.map(getEventMonth))) {
    const monthEvents = decodeMonth(result[month]);
    result[month] = monthEvents.filter(event => !deletedIds.has(event.id));
    if (result[month].length === 0) {
      delete result[month];
    }
  }
  return result;
};
