// A history entry is {type, record}: a care event, a health note or a vet visit.
import {findById, groupByKey, memoizeByReference} from '../utils/collections';
import {listDatesInMonth, toMonth} from '../utils/localDate';
import {createCatEventPredicate} from './boxCats';
import {listEventsOnDate} from './careEventIndex';
import {FULL_CHANGE, SCOOP} from './careEvents';
import {HEALTH_NOTE, VET_VISIT, sortRecordsNewestFirst} from './catRecords';

export const NO_FILTER = {catId: null, boxId: null, type: null};

export const ENTRY_TYPE_LABELS = {
  [SCOOP]: 'Scoop',
  [FULL_CHANGE]: 'Full change',
  [HEALTH_NOTE]: 'Health note',
  [VET_VISIT]: 'Vet visit',
};

// Fills in omitted values, and drops a cat or box that has been deleted.
export const normalizeFilter = (
  {boxes, cats},
  {catId, boxId, type = null},
) => ({
  catId: findById(cats, catId)?.id ?? null,
  boxId: findById(boxes, boxId)?.id ?? null,
  type,
});

export const isCareEventType = type => type === SCOOP || type === FULL_CHANGE;

const groupRecordsByDate = memoizeByReference(records =>
  groupByKey(sortRecordsNewestFirst(records), record => record.date),
);

const listRecordMonths = memoizeByReference(records => [
  ...new Set(records.map(record => toMonth(record.date))),
]);

// Returns the months that have an entry, newest first.
export const listHistoryMonths = household => {
  const months = new Set([
    ...Object.keys(household.careEventsByMonth),
    ...listRecordMonths(household.healthNotes),
    ...listRecordMonths(household.vetVisits),
  ]);
  return [...months].sort().reverse();
};

// Events of one tap share their time and stay in box order.
const sortEventsNewestFirst = events =>
  [...groupByKey(events, event => event.at).values()].reverse().flat();

const createEventLister = (household, {catId, boxId, type}) => {
  if (type !== null && !isCareEventType(type)) {
    return () => [];
  }
  const isCatEvent = createCatEventPredicate(household.boxCats, catId);
  const isMatch = event =>
    (type === null || event.type === type) &&
    (boxId === null || event.boxId === boxId) &&
    (catId === null || isCatEvent(event));
  return date =>
    sortEventsNewestFirst(
      listEventsOnDate(household.careEventsByMonth, date).filter(isMatch),
    ).map(event => ({type: event.type, record: event}));
};

// Notes and visits belong to no box, so a box filter excludes them.
const createRecordLister = (records, recordType, {catId, boxId, type}) => {
  if (boxId !== null || (type !== null && type !== recordType)) {
    return () => [];
  }
  return date =>
    (groupRecordsByDate(records).get(date) ?? [])
      .filter(record => catId === null || record.catId === catId)
      .map(record => ({type: recordType, record}));
};

const createEntryLister = (household, filter) => {
  const listers = [
    createEventLister(household, filter),
    createRecordLister(household.healthNotes, HEALTH_NOTE, filter),
    createRecordLister(household.vetVisits, VET_VISIT, filter),
  ];
  return date => listers.flatMap(listEntries => listEntries(date));
};

export const listEntriesOnDate = (household, date) =>
  createEntryLister(household, NO_FILTER)(date);

// Returns whole days, newest first, and stops once they hold minEntryCount
// entries. Older months are not read.
export const listHistoryDays = (household, filter, minEntryCount) => {
  const listEntries = createEntryLister(household, filter);
  const days = [];
  let entryCount = 0;
  for (const month of listHistoryMonths(household)) {
    for (const date of listDatesInMonth(month).reverse()) {
      if (entryCount >= minEntryCount) {
        return {days, isComplete: false};
      }
      const entries = listEntries(date);
      if (entries.length > 0) {
        days.push({date, entries});
        entryCount += entries.length;
      }
    }
  }
  return {days, isComplete: true};
};
