// The persisted state is stored as named partitions, each a list of records.
// A partition is stored as chunks of a fixed record count, one chunk per key.
import {encodeCareEvents, validateColumns} from '../../domain/careEventColumns';
import {decodeMonth} from '../../domain/careEventIndex';
import {splitIntoChunks} from '../../utils/collections';

const EVENT_PREFIX = 'careEvents/';

// Android cannot read a row of about 2 MB. With the field limits of
// fieldSchemas.js, these counts keep every chunk under 1 MB.
const EVENTS_PER_CHUNK = 400;
const RECORDS_PER_CHUNK = 50;

const isEventPartition = name => name.startsWith(EVENT_PREFIX);

const getChunkSize = name =>
  isEventPartition(name) ? EVENTS_PER_CHUNK : RECORDS_PER_CHUNK;

const isRecordArray = value =>
  Array.isArray(value) && value[0] !== null && typeof value[0] === 'object';

export const getChunkKey = (name, index) => `${name}/${index}`;

export const countChunks = (name, records) =>
  records.encodedChunks?.length ??
  Math.ceil(records.length / getChunkSize(name));

export const splitPartition = (name, records) =>
  splitIntoChunks(
    isEventPartition(name) ? decodeMonth(records) : records,
    getChunkSize(name),
  );

export const serializeChunk = (name, records) =>
  JSON.stringify(isEventPartition(name) ? encodeCareEvents(records) : records);

export const parsePartition = (name, chunkJsons) => {
  const chunks = chunkJsons.map(json => JSON.parse(json));
  if (isEventPartition(name)) {
    chunks.forEach(validateColumns);
    return {encodedChunks: chunks};
  }
  if (!chunks.every(isRecordArray)) {
    throw new Error(`A chunk of partition ${name} is not an array of records`);
  }
  return [].concat(...chunks);
};

export const splitState = ({household, device, usageEvents}) => {
  const {careEventsByMonth, settings, streakCache, ...collections} = household;
  const partitions = new Map(Object.entries(collections));
  partitions.set('settings', [settings]);
  partitions.set('streakCache', [streakCache]);
  partitions.set('device', [device]);
  partitions.set('usageEvents', usageEvents);
  for (const month of Object.keys(careEventsByMonth)) {
    partitions.set(EVENT_PREFIX + month, careEventsByMonth[month]);
  }
  return partitions;
};

export const joinPartitions = partitions => {
  const getRecords = name => {
    if (!partitions.has(name)) {
      throw new Error(`The root value does not list partition ${name}`);
    }
    return partitions.get(name);
  };
  const careEventsByMonth = {};
  partitions.forEach((records, name) => {
    if (isEventPartition(name)) {
      careEventsByMonth[name.slice(EVENT_PREFIX.length)] = records;
    }
  });
  return {
    household: {
      boxes: getRecords('boxes'),
      cats: getRecords('cats'),
      boxCats: getRecords('boxCats'),
      careEventsByMonth,
      healthNotes: getRecords('healthNotes'),
      vetVisits: getRecords('vetVisits'),
      pausePeriods: getRecords('pausePeriods'),
      settings: getRecords('settings')[0],
      streakCache: getRecords('streakCache')[0],
    },
    device: getRecords('device')[0],
    usageEvents: getRecords('usageEvents'),
  };
};
