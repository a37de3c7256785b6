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

// Throws unless decodeCareEvents can read columns.
export const validateColumns = ({ids, boxIds, groups}) => {
  const {sizes, types, instants, localDates, batchIds} = groups;
  const groupColumns = [types.indexes, instants, localDates.indexes, batchIds];
  const isValid =
    sizes.reduce((sum, size) => sum + size) === ids.length &&
    boxIds.indexes.length === ids.length &&
    groupColumns.every(column => column.length === sizes.length) &&
    [boxIds, types, localDates].every(({values}) => values.length > 0);
  if (!isValid) {
    throw new Error(
      `The columns of ${ids.length} care events differ in length`,
    );
  }
};

export const decodeCareEvents = ({ids, boxIds, groups}) => {
  const {sizes, types, instants, localDates, batchIds} = groups;
  const events = [];
  sizes.forEach((size, groupIndex) => {
    const type = types.values[types.indexes[groupIndex]];
    const at = instants[groupIndex];
    const localDate = localDates.values[localDates.indexes[groupIndex]];
    const batchId = batchIds[groupIndex];
    const endIndex = events.length + size;
    for (let index = events.length; index < endIndex; index += 1) {
      const boxId = boxIds.values[boxIds.indexes[index]];
      events.push({id: ids[index], type, boxId, at, localDate, batchId});
    }
  });
  return events;
};
