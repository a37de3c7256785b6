// A chunk of events is stored as columns, because JSON.parse reads a few long
// arrays much faster than many small objects. ids and boxIds have one entry per
// event. The events of one tap differ in nothing else, so they form a group, and
// each column of groups has one entry per group.
const isSameGroup = (left, right) =>
  left.at === right.at &&
  left.batchId === right.batchId &&
  left.type === right.type &&
  left.localDate === right.localDate;

// Stores each distinct value of column once.
const encodeDictionary = column => {
  const values = [...new Set(column)];
  const indexesByValue = new Map(values.map((value, index) => [value, index]));
  return {values, indexes: column.map(value => indexesByValue.get(value))};
};

export const encodeCareEvents = events => {
  const firstEvents = [];
  const sizes = [];
  events.forEach((event, index) => {
    if (index > 0 && isSameGroup(events[index - 1], event)) {
      sizes[sizes.length - 1] += 1;
    } else {
      firstEvents.push(event);
      sizes.push(1);
    }
  });
  return {
    ids: events.map(event => event.id),
    boxIds: encodeDictionary(events.map(event => event.boxId)),
    groups: {
      sizes,
      types: encodeDictionary(firstEvents.map(event => event.type)),
      instants: firstEvents.map(event => event.at),
      localDates: encodeDictionary(firstEvents.map(event => event.localDate)),
      batchIds: firstEvents.map(event => event.batchId),
    },
  };
};

// Runs for every event at launch, so its loops call no function.
export const decodeCareEvents = ({ids, boxIds, groups}) => {
  const {values: boxIdValues, indexes: boxIdIndexes} = boxIds;
  const {sizes, types, instants, localDates, batchIds} = groups;
  const events = new Array(ids.length);
  let index = 0;
  for (let groupIndex = 0; groupIndex < sizes.length; groupIndex += 1) {
    const type = types.values[types.indexes[groupIndex]];
    const at = instants[groupIndex];
    const localDate = localDates.values[localDates.indexes[groupIndex]];
    const batchId = batchIds[groupIndex];
    const endIndex = index + sizes[groupIndex];
    while (index < endIndex) {
      const boxId = boxIdValues[boxIdIndexes[index]];
      events[index] = {id: ids[index], type, boxId, at, localDate, batchId};
      index += 1;
    }
  }
  if (index !== ids.length) {
    throw new Error(`groups.sizes adds up to ${index}; expected ${ids.length}`);
  }
  return events;
};
