// Events of one tap differ only in id and boxId, so they are stored as one
// group, and each boxId is stored once per chunk. This makes the JSON that a
// launch parses about a third of the size.
const isSameGroup = (group, event) =>
  group.at === event.at &&
  group.batchId === event.batchId &&
  group.type === event.type &&
  group.localDate === event.localDate;

export const encodeCareEvents = events => {
  const boxIndexesById = new Map();
  const groups = [];
  let group = null;
  for (const event of events) {
    if (group === null || !isSameGroup(group, event)) {
      const {type, at, localDate, batchId} = event;
      group = {type, at, localDate, batchId, ids: [], boxIndexes: []};
      groups.push(group);
    }
    if (!boxIndexesById.has(event.boxId)) {
      boxIndexesById.set(event.boxId, boxIndexesById.size);
    }
    group.ids.push(event.id);
    group.boxIndexes.push(boxIndexesById.get(event.boxId));
  }
  return {boxIds: [...boxIndexesById.keys()], groups};
};

export const decodeCareEvents = ({boxIds, groups}) => {
  const events = [];
  for (const {type, at, localDate, batchId, ids, boxIndexes} of groups) {
    for (let index = 0; index < ids.length; index += 1) {
      const boxId = boxIds[boxIndexes[index]];
      events.push({id: ids[index], type, boxId, at, localDate, batchId});
    }
  }
  return events;
};
