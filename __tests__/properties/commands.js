// A command takes the context {model, household, now, today} and the generated
// parameters. It returns {thunk, changes, isUndoable}: the app's thunk and the
// same change to the reference model. It returns null when no screen offers it.
import {listAllEvents} from '../../src/domain/careEventIndex';
import * as awayThunks from '../../src/store/thunks/awayThunks';
import * as boxThunks from '../../src/store/thunks/boxThunks';
import * as careThunks from '../../src/store/thunks/careThunks';
import {HOUR_MS} from '../../src/utils/localDate';
import {
  createModelEvent,
  isArchived,
  listAwayDatesFrom,
  listAwayStartDates,
  serializeEvent,
  shiftDate,
} from './referenceModel';

export const listNamedEvents = ({boxes, careEventsByMonth}) =>
  listAllEvents(careEventsByMonth).map(event => {
    const boxName = boxes.find(box => box.id === event.boxId)?.name;
    return {event, key: serializeEvent({...event, boxName})};
  });

const pickItem = (items, index) => items[index % items.length] ?? null;

const listActiveBoxes = model => model.boxes.filter(box => !isArchived(box));

const getBoxId = (household, {name}) =>
  household.boxes.find(box => box.name === name).id;

const findStoredEvent = (household, modelEvent) =>
  listNamedEvents(household).find(({key}) => key === serializeEvent(modelEvent))
    .event;

const omitItems = (items, omittedItems) =>
  items.filter(item => !omittedItems.includes(item));

const addEvents = (model, boxes, type, instant) => ({
  events: [
    ...model.events,
    ...boxes.map(box => createModelEvent({boxName: box.name, type}, instant)),
  ],
});

const setBoxActive = (model, box, change) => ({
  boxes: model.boxes.with(model.boxes.indexOf(box), {
    ...box,
    changes: [...box.changes, change],
  }),
});

export const COMMANDS = {
  scoopHousehold: ({model, now}) =>
    pickItem(listActiveBoxes(model), 0) && {
      thunk: careThunks.scoopHousehold({allowDuplicate: true}),
      changes: addEvents(model, listActiveBoxes(model), 'scoop', now),
    },

  logBoxCare: ({model, household, now}, {index, type}) => {
    const box = pickItem(listActiveBoxes(model), index);
    const boxId = box && getBoxId(household, box);
    return (
      box && {
        thunk: careThunks.logBoxCare({boxId, type, allowDuplicate: true}),
        changes: addEvents(model, [box], type, now),
      }
    );
  },

  logEarlierCare: ({model, household, now}, {index, type, hoursAgo}) => {
    const boxes = listActiveBoxes(model).slice(0, index + 1);
    const boxIds = boxes.map(box => getBoxId(household, box));
    const instant = now - hoursAgo * HOUR_MS;
    return (
      pickItem(boxes, 0) && {
        thunk: careThunks.logEarlierCare({type, boxIds, instant}),
        changes: addEvents(model, boxes, type, instant),
      }
    );
  },

  moveEvent: ({model, household, now}, {index, hoursAgo}) => {
    const event = pickItem(model.events.toReversed(), index);
    const instant = now - hoursAgo * HOUR_MS;
    return (
      event && {
        thunk: careThunks.moveCareEvent(
          findStoredEvent(household, event),
          instant,
        ),
        changes: {
          events: [
            ...omitItems(model.events, [event]),
            createModelEvent(event, instant),
          ],
        },
      }
    );
  },

  deleteEvent: ({model, household}, {index}) => {
    const event = pickItem(model.events.toReversed(), index);
    return (
      event && {
        thunk: careThunks.deleteCareEvent(findStoredEvent(household, event)),
        changes: {events: omitItems(model.events, [event])},
      }
    );
  },

  addBox: ({model, today}, {index}) => {
    const name = `Box ${index}`;
    const box = {name, changes: [{date: today, isActive: true}]};
    return model.boxes.some(other => other.name === name)
      ? null
      : {
          thunk: boxThunks.saveBox({name, catIds: []}),
          changes: {boxes: [...model.boxes, box]},
          isUndoable: false,
        };
  },

  archiveBox: ({model, household, today}, {index}) => {
    const box = pickItem(listActiveBoxes(model), index);
    return (
      box && {
        thunk: boxThunks.archiveBox(getBoxId(household, box)),
        changes: setBoxActive(model, box, {date: today, isActive: false}),
      }
    );
  },

  unarchiveBox: ({model, household, today}, {index}) => {
    const box = pickItem(model.boxes.filter(isArchived), index);
    return (
      box && {
        thunk: boxThunks.unarchiveBox(getBoxId(household, box)),
        changes: setBoxActive(model, box, {date: today, isActive: true}),
      }
    );
  },

  deleteBox: ({model, household}, {index}) => {
    const box = pickItem(model.boxes, index);
    return (
      box && {
        thunk: boxThunks.deleteBox(getBoxId(household, box)),
        changes: {
          boxes: omitItems(model.boxes, [box]),
          events: model.events.filter(event => event.boxName !== box.name),
        },
        isUndoable: false,
      }
    );
  },

  // An index past the existing periods adds a period. Any other replaces one.
  saveAwayDays: ({model, today}, {index, dayOffset, dayCount}) => {
    const replacedStartDate = listAwayStartDates(model)[index];
    const replacedDates = replacedStartDate
      ? listAwayDatesFrom(model, replacedStartDate)
      : [];
    const dates = Array.from({length: dayCount}, (_, dayIndex) =>
      shiftDate(today, dayOffset + dayIndex),
    );
    const period = {startDate: dates[0], endDate: shiftDate(dates.at(-1), 1)};
    return {
      thunk: awayThunks.saveAwayDays(period, replacedStartDate),
      changes: {
        awayDates: [...omitItems(model.awayDates, replacedDates), ...dates],
      },
    };
  },

  deleteAwayDays: ({model}, {index}) => {
    const startDate = pickItem(listAwayStartDates(model), index);
    const dates = startDate && listAwayDatesFrom(model, startDate);
    return (
      startDate && {
        thunk: awayThunks.deleteAwayDays(startDate),
        changes: {awayDates: omitItems(model.awayDates, dates)},
      }
    );
  },

  endAwayDays: ({model, today}) => {
    const dates = listAwayDatesFrom(model, today);
    return (
      pickItem(dates, 0) && {
        thunk: awayThunks.endAwayDays(),
        changes: {awayDates: omitItems(model.awayDates, dates)},
      }
    );
  },
};
