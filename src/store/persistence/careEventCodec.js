// A chunk of events is stored as columns, because JSON.parse reads a few long
// arrays much faster than many small objects. ids and boxIndexes have one entry
// per event. The events of one tap differ in nothing else, so they form a group,
// and each column of groups has one entry per group.
const isSameGroup = (left, right) =>
  left.at === right.at &&
  left.batchId === right.batchId &&
  left.type === right.type &&
  left.localDate === right.localDate;

export const encodeCareEvents = events => {
  const boxIndexesById = new Map();
  const groups = {sizes: [], types: [], ats: [], localDates: [], batchIds: []};
  events.forEach((event, index) => {
    if (!boxIndexesById.has(event.boxId)) {
      boxIndexesById.set(event.boxId, boxIndexesById.size);
    }
    if (index > 0 && isSameGroup(events[index - 1], event)) {
      groups.sizes[groups.sizes.length - 1] += 1;
    } else {
      groups.sizes.push(1);
      groups.types.push(event.type);
      groups.ats.push(event.at);
      groups.localDates.push(event.localDate);
      groups.batchIds.push(event.batchId);
    }
  });
  return {
    boxIds: [...boxIndexesById.keys()],
    ids: events.map(event => event.id),
    boxIndexes: events.map(event => boxIndexesById.get(event.boxId)),
    groups,
  };
};

export const decodeCareEvents = ({boxIds, ids, boxIndexes, groups}) => {
  const {sizes, types, ats, localDates, batchIds} = groups;
  const events = new Array(ids.length);
  let index = 0;
  for (let groupIndex = 0; groupIndex < sizes.length; groupIndex += 1) {
    const type = types[groupIndex];
    const at = ats[groupIndex];
    const localDate = localDates[groupIndex];
    const batchId = batchIds[groupIndex];
    const endIndex = index + sizes[groupIndex];
    while (index < endIndex) {
      const boxId = boxIds[boxIndexes[index]];
      events[index] = {id: ids[index], type, boxId, at, localDate, batchId};
      index += 1;
    }
  }
  if (index !== ids.length) {
    throw new Error(`groups.sizes adds up to ${index}; expected ${ids.length}`);
  }
  return events;
};
