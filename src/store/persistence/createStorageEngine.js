import {splitIntoChunks} from '../../utils/collections';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {
  getChunkKey,
  joinPartitions,
  parsePartition,
  serializeChunk,
  splitPartition,
  splitState,
} from './partitions';
import {ROOT_KEY, parseRootValue, serializeRootValue} from './rootValue';

// SQLite before Android 12 allows 999 parameters in one statement.
const MAX_KEYS_PER_CALL = 500;

const haveSameRecords = (records, savedRecords = []) =>
  records.length === savedRecords.length &&
  records.every((record, index) => record === savedRecords[index]);

const serializeChangedChunks = (name, records, savedRecords = []) => {
  const savedChunks = splitPartition(name, savedRecords);
  const entries = {};
  splitPartition(name, records).forEach((chunk, index) => {
    if (!haveSameRecords(chunk, savedChunks[index])) {
      entries[getChunkKey(name, index)] = serializeChunk(name, chunk);
    }
  });
  return entries;
};

// A rejected setMany may still have committed, so whatever it would have changed
// is no longer known, and the next write includes it.
const omitChangedPartitions = (saved, partitions) => ({
  partitions: new Map(
    [...saved.partitions].filter(
      ([name, records]) => records === partitions.get(name),
    ),
  ),
  rootJson: null,
});

export const createStorageEngine = ({keyValueStore, logger}) => {
  const enqueueTask = createTaskQueue();
  // What storage is known to hold: {partitions, rootJson}. Null until a read
  // succeeds, which blocks writeState. rootJson is null when it is not known.
  let saved = null;
  let overwriteCount = 0;

  const readValues = async keys => {
    const batches = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
    const results = await Promise.all(
      batches.map(batch => keyValueStore.getMany(batch)),
    );
    return Object.assign({}, ...results);
  };

  const readPartitions = async rootJson => {
    const keysByName = parseRootValue(rootJson);
    const values = await readValues([...keysByName.values()].flat());
    const partitions = new Map();
    keysByName.forEach((keys, name) => {
      const chunkJsons = keys.map(key => values[key]);
      partitions.set(name, parsePartition(name, chunkJsons));
    });
    return partitions;
  };

  // Resolves to undefined when storage is empty.
  const readState = async () => {
    const rootJson = await keyValueStore.getItem(ROOT_KEY);
    if (rootJson === null) {
      const keys = await keyValueStore.getAllKeys();
      if (keys.length > 0) {
        throw new Error(`Storage has ${keys.length} keys but no root value`);
      }
      saved = {partitions: new Map(), rootJson};
      return undefined;
    }
    const partitions = await readPartitions(rootJson);
    const state = joinPartitions(partitions);
    saved = {partitions, rootJson};
    return state;
  };

  // A failure leaves only garbage, which the next launch removes.
  const removeUnlistedKeys = async () => {
    if (saved.rootJson === null) {
      return;
    }
    try {
      const chunkKeys = [...parseRootValue(saved.rootJson).values()].flat();
      const listedKeys = new Set([ROOT_KEY, ...chunkKeys]);
      const keys = await keyValueStore.getAllKeys();
      const unlistedKeys = keys.filter(key => !listedKeys.has(key));
      for (const batch of splitIntoChunks(unlistedKeys, MAX_KEYS_PER_CALL)) {
        await keyValueStore.removeMany(batch);
      }
    } catch (error) {
      logger.logError('Failed to remove unlisted storage keys', error);
    }
  };

  const writeDifference = async (partitions, previous) => {
    const rootJson = serializeRootValue(partitions);
    const hasRootChanged = rootJson !== previous.rootJson;
    const entries = hasRootChanged ? {[ROOT_KEY]: rootJson} : {};
    partitions.forEach((records, name) => {
      const savedRecords = previous.partitions.get(name);
      if (records !== savedRecords) {
        Object.assign(
          entries,
          serializeChangedChunks(name, records, savedRecords),
        );
      }
    });
    if (Object.keys(entries).length > 0) {
      try {
        // One transaction: a crash leaves the old state or the new one.
        await keyValueStore.setMany(entries);
      } catch (error) {
        saved &&= omitChangedPartitions(saved, partitions);
        throw error;
      }
    }
    saved = {partitions, rootJson};
    if (hasRootChanged) {
      await removeUnlistedKeys();
    }
  };

  const writeState = state => {
    // redux-persist mutates state later, so it is split before the task waits.
    const partitions = splitState(state);
    const expectedOverwriteCount = overwriteCount;
    return enqueueTask(async () => {
      if (saved === null) {
        throw new Error('writeState was called before a successful readState');
      }
      // A change made during an overwrite must not bring the old data back.
      if (overwriteCount === expectedOverwriteCount) {
        await writeDifference(partitions, saved);
      }
    });
  };

  // Replaces whatever storage holds, readable or not.
  const overwriteState = state => {
    const partitions = splitState(state);
    return enqueueTask(async () => {
      await writeDifference(partitions, {
        partitions: new Map(),
        rootJson: null,
      });
      overwriteCount += 1;
    });
  };

  return {
    readState: () => enqueueTask(readState),
    removeUnlistedKeys: () => enqueueTask(removeUnlistedKeys),
    writeState,
    overwriteState,
  };
};
