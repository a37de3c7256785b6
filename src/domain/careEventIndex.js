// careEventsByMonth maps 'YYYY-MM' to the events whose localDate is in that
// month, oldest first. It has no entry for a month without events.
import {
  compareValues,
  groupByKey,
  memoizeByReference,
} from '../utils/collections';
import {toMonth} from '../utils/localDate';

const getEventMonth = event => toMonth(event.localDate);

const compareEvents = (left, right) =>
  compareValues(left.localDate, right.localDate) ||
  compareValues(left.at, right.at);

export const groupEventsByDate = memoizeByReference(monthEvents =>
  groupByKey(monthEvents, event => event.localDate),
);

export const listEventsOnDate = (careEventsByMonth, date) => {
  const monthEvents = careEventsByMonth[toMonth(date)];
  return (monthEvents && groupEventsByDate(monthEvents).get(date)) ?? [];
};

export const listAllEvents = careEventsByMonth =>
  Object.keys(careEventsByMonth)
    .sort()
    .flatMap(month => careEventsByMonth[month]);

export const insertEvents = (careEventsByMonth, events) => {
  const result = {...careEventsByMonth};
  for (const [month, addedEvents] of groupByKey(events, getEventMonth)) {
    const monthEvents = result[month] ?? [];
    result[month] = monthEvents.concat(addedEvents).sort(compareEvents);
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
