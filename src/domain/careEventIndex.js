// careEventsByMonth maps 'YYYY-MM' to the events whose localDate is in that
// month, oldest first. It has no entry for a month without events.
import {
  compareValues,
  countLeadingMatches,
  groupByKey,
} from '../utils/collections';
import {toMonth} from '../utils/localDate';

const getEventMonth = event => toMonth(event.localDate);

const compareEvents = (left, right) =>
  compareValues(left.localDate, right.localDate) ||
  compareValues(left.at, right.at);

export const listEventsOnDate = (careEventsByMonth, date) => {
  const events = careEventsByMonth[toMonth(date)] ?? [];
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

export const listAllEvents = careEventsByMonth =>
  Object.keys(careEventsByMonth)
    .sort()
    .flatMap(month => careEventsByMonth[month]);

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
    result[month] = mergeEvents(result[month] ?? [], addedEvents);
  }
  return result;
};

export const deleteEvents = (careEventsByMonth, events) => {
  const deletedIds = new Set(events.map(event => event.id));
  const result = {...careEventsByMonth};
  for (const month of new Set(events.map(getEventMonth))) {
    const monthEvents = result[month] ?? [];
    result[month] = monthEvents.filter(event => !deletedIds.has(event.id));
    if (result[month].length === 0) {
      delete result[month];
    }
  }
  return result;
};
