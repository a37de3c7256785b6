import {findById, findMinimum, groupByKey} from '../utils/collections';
import {MINUTE_MS, toIsoString, toLocalDate} from '../utils/localDate';
import {
  deleteEvents,
  insertEvents,
  listAllEvents,
  listEventsOnDate,
} from './careEventIndex';
import {invalidateStreakCache} from './streak';

export const SCOOP = 'scoop';
export const FULL_CHANGE = 'full_change';
const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

export const createEventTime = instant => ({
  at: toIsoString(instant),
  localDate: toLocalDate(instant),
});

const findLatestAt = (events, initialAt) =>
  events.reduce(
    (latestAt, {at}) => (latestAt === null || at > latestAt ? at : latestAt),
    initialAt,
  );

// Every event counts as a scoop, including a full change.
const applyEventsToBox = (box, events) => ({
  ...box,
  lastScoopAt: findLatestAt(events, box.lastScoopAt),
  lastFullChangeAt: findLatestAt(
    events.filter(event => event.type === FULL_CHANGE),
    box.lastFullChangeAt,
  ),
});

export const listBoxEvents = (careEventsByMonth, boxId) =>
  listAllEvents(careEventsByMonth).filter(event => event.boxId === boxId);

export const addCareEvents = (household, events) => {
  const eventsByBoxId = groupByKey(events, event => event.boxId);
  const earliestDate = findMinimum(events.map(event => event.localDate));
  return {
    ...invalidateStreakCache(household, earliestDate),
    careEventsByMonth: insertEvents(household.careEventsByMonth, events),
    boxes: household.boxes.map(box =>
      eventsByBoxId.has(box.id)
        ? applyEventsToBox(box, eventsByBoxId.get(box.id))
        : box,
    ),
  };
};

// An open edit sheet holds a copy of its event, which Undo can move or delete.
const findStoredEvent = ({careEventsByMonth}, {id, localDate}) =>
  findById(listEventsOnDate(careEventsByMonth, localDate), id) ??
  findById(listAllEvents(careEventsByMonth), id);

const isLatestEvent = (box, {boxId, at}) =>
  box.id === boxId && (box.lastScoopAt === at || box.lastFullChangeAt === at);

const deleteStoredEvent = (household, event) => {
  const careEventsByMonth = deleteEvents(household.careEventsByMonth, [event]);
  const recalculateBox = box =>
    applyEventsToBox(
      {...box, lastScoopAt: null, lastFullChangeAt: null},
      listBoxEvents(careEventsByMonth, box.id),
    );
  return {
    ...invalidateStreakCache(household, event.localDate),
    careEventsByMonth,
    boxes: household.boxes.map(box =>
      isLatestEvent(box, event) ? recalculateBox(box) : box,
    ),
  };
};

export const deleteCareEvent = (household, event) => {
  const storedEvent = findStoredEvent(household, event);
  return storedEvent ? deleteStoredEvent(household, storedEvent) : household;
};

export const moveCareEvent = (household, {event, instant}) => {
  const storedEvent = findStoredEvent(household, event);
  if (!storedEvent) {
    return household;
  }
  return addCareEvents(deleteStoredEvent(household, storedEvent), [
    {...storedEvent, ...createEventTime(instant)},
  ]);
};

const listRecentEvents = ({careEventsByMonth}, now) => {
  const windowStart = now - DUPLICATE_WINDOW_MS;
  const dates = new Set([toLocalDate(windowStart), toLocalDate(now)]);
  return [...dates]
    .flatMap(date => listEventsOnDate(careEventsByMonth, date))
    .filter(({at}) => Date.parse(at) > windowStart && Date.parse(at) <= now);
};

export const hasRecentHouseholdScoop = (household, now) =>
  listRecentEvents(household, now).some(event => event.batchId !== null);

export const hasRecentBoxEvent = (household, {boxId, type}, now) =>
  listRecentEvents(household, now).some(
    event =>
      event.batchId === null && event.boxId === boxId && event.type === type,
  );
