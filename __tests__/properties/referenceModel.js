// The care rules as a day-by-day calculation with no cache, index or period. It
// imports nothing from src/, so that it cannot share a defect with the app.
//
// A model is {boxes, events, awayDates, bestStreak}. A box is {name, changes},
// where each change sets isActive from its date onwards. An event is
// {boxName, type, at, localDate}.
export const EMPTY_MODEL = {
  boxes: [],
  events: [],
  awayDates: [],
  bestStreak: 0,
};

const formatUtcDate = epochMs => new Date(epochMs).toISOString().slice(0, 10);

export const getLocalDate = instant => {
  const date = new Date(instant);
  return formatUtcDate(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
  );
};

export const shiftDate = (date, dayCount) =>
  formatUtcDate(Date.parse(date) + dayCount * 24 * 60 * 60 * 1000);

export const createModelEvent = ({boxName, type}, instant) => ({
  boxName,
  type,
  at: new Date(instant).toISOString(),
  localDate: getLocalDate(instant),
});

export const serializeEvent = ({at, localDate, boxName, type}) =>
  [at, localDate, boxName, type].join(' ');

export const isArchived = box => !box.changes.at(-1).isActive;

// Returns the consecutive away dates that start at firstDate.
export const listAwayDatesFrom = ({awayDates}, firstDate) => {
  const dates = [];
  while (awayDates.includes(shiftDate(firstDate, dates.length))) {
    dates.push(shiftDate(firstDate, dates.length));
  }
  return dates;
};

export const listAwayStartDates = ({awayDates}) =>
  awayDates.filter(date => !awayDates.includes(shiftDate(date, -1)));

const isActiveOn = (box, date) =>
  box.changes.findLast(change => change.date <= date)?.isActive ?? false;

export const countStreak = ({boxes, events, awayDates, bestStreak}, today) => {
  const changeDates = boxes.flatMap(box => box.changes.map(({date}) => date));
  const [firstDate] = [today, ...changeDates].sort();
  let current = 0;
  let best = bestStreak;
  for (let date = firstDate; date <= today; date = shiftDate(date, 1)) {
    const activeBoxes = boxes.filter(box => isActiveOn(box, date));
    const isEveryBoxScooped = activeBoxes.every(({name}) =>
      events.some(event => event.boxName === name && event.localDate === date),
    );
    if (activeBoxes.length > 0 && isEveryBoxScooped) {
      current += 1;
    } else if (
      !isEveryBoxScooped &&
      date < today &&
      !awayDates.includes(date)
    ) {
      current = 0;
    }
    best = Math.max(best, current);
  }
  return {current, best};
};

const findLatestAt = events =>
  events
    .map(({at}) => at)
    .sort()
    .at(-1) ?? null;

export const summarizeModel = (model, today) => ({
  streak: countStreak(model, today),
  boxes: model.boxes.map(box => {
    const events = model.events.filter(event => event.boxName === box.name);
    return {
      name: box.name,
      archived: isArchived(box),
      lastScoopAt: findLatestAt(events),
      lastFullChangeAt: findLatestAt(
        events.filter(event => event.type === 'full_change'),
      ),
    };
  }),
  events: model.events.map(serializeEvent).sort(),
});
