// A cat record is a health note or a vet visit. Both have id, catId and date.
import {
  compareValues,
  findMinimum,
  groupByKey,
  memoizeByReference,
  removeById,
  upsertById,
} from '../utils/collections';

export const HEALTH_NOTE = 'health_note';
export const VET_VISIT = 'vet_visit';

export const TAG_LABELS = {
  appetite: 'Appetite',
  weight: 'Weight',
  behaviour: 'Behaviour',
  other: 'Other',
};

const COLLECTION_NAMES = {
  [HEALTH_NOTE]: 'healthNotes',
  [VET_VISIT]: 'vetVisits',
};
const NO_RECORDS = [];

export const upsertCatRecord = (household, {type, record}) => {
  const name = COLLECTION_NAMES[type];
  return {...household, [name]: upsertById(household[name], record)};
};

export const deleteCatRecord = (household, {type, id}) => {
  const name = COLLECTION_NAMES[type];
  return {...household, [name]: removeById(household[name], id)};
};

// Among records of one date, the last one added comes first.
export const sortRecordsNewestFirst = memoizeByReference(records =>
  [...records]
    .sort((left, right) => compareValues(left.date, right.date))
    .reverse(),
);

const groupRecordsByCatId = memoizeByReference(records =>
  groupByKey(sortRecordsNewestFirst(records), record => record.catId),
);

export const listCatRecords = (records, catId) =>
  groupRecordsByCatId(records).get(catId) ?? NO_RECORDS;

export const findNextFollowUpDate = (vetVisits, catId, today) =>
  findMinimum(
    listCatRecords(vetVisits, catId)
      .map(visit => visit.followUpDate)
      .filter(date => date !== null && date >= today),
  ) ?? null;
