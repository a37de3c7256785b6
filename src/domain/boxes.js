import {findById, removeById, updateById} from '../utils/collections';
import {toIsoString, toLocalDate} from '../utils/localDate';
import {setLinkedCats} from './boxCats';
import {deleteEvents} from './careEventIndex';
import {listBoxEvents} from './careEvents';
import {hasPeriodEnded, normalizePeriods} from './periods';
import {clearStreakCache, invalidateStreakCache} from './streak';

export const DEFAULT_BOX_FIELDS = {
  name: 'Box 1',
  photoUri: null,
  scoopIntervalHours: 24,
  fullChangeIntervalDays: 14,
};

export const listActiveBoxes = boxes => boxes.filter(box => !box.archived);

export const updateBox = (household, {id, fields, catIds, now}) => ({
  ...household,
  boxes: updateById(household.boxes, id, fields),
  boxCats: setLinkedCats(household.boxCats, {
    boxId: id,
    catIds,
    at: toIsoString(now),
  }),
});

export const addBox = (household, {id, fields, catIds, now}) => {
  const today = toLocalDate(now);
  const box = {
    id,
    ...DEFAULT_BOX_FIELDS,
    lastScoopAt: null,
    lastFullChangeAt: null,
    archived: false,
    activePeriods: [{startDate: today, endDate: null}],
    createdAt: toIsoString(now),
  };
  const boxes = [...household.boxes, box];
  return updateBox(
    {...invalidateStreakCache(household, today), boxes},
    {id, fields, catIds, now},
  );
};

export const archiveBox = (household, {id, today}) => {
  // After the clock has moved back, a closed period can also end after today.
  const periods = findById(household.boxes, id).activePeriods.map(period =>
    hasPeriodEnded(period, today) ? period : {...period, endDate: today},
  );
  return {
    ...invalidateStreakCache(household, today),
    boxes: updateById(household.boxes, id, {
      archived: true,
      activePeriods: normalizePeriods(periods),
    }),
  };
};

export const unarchiveBox = (household, {id, today}) => {
  const {activePeriods} = findById(household.boxes, id);
  const openPeriod = {startDate: today, endDate: null};
  return {
    ...invalidateStreakCache(household, today),
    boxes: updateById(household.boxes, id, {
      archived: false,
      activePeriods: normalizePeriods([...activePeriods, openPeriod]),
    }),
  };
};

export const deleteBox = (household, id) => {
  const {boxCats, boxes, careEventsByMonth} = household;
  return {
    ...clearStreakCache(household),
    boxes: removeById(boxes, id),
    boxCats: boxCats.filter(link => link.boxId !== id),
    careEventsByMonth: deleteEvents(
      careEventsByMonth,
      listBoxEvents(careEventsByMonth, id),
    ),
  };
};
