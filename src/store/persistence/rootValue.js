// The root value is {schemaVersion, chunkCounts}. It lists every partition and
// its number of chunks. A key that it does not list is garbage.
import {countChunks, getChunkKey} from './partitions';

export const ROOT_KEY = 'root';
const SCHEMA_VERSION = 1;

export class NewerSchemaVersionError extends Error {}

export const serializeRootValue = partitions => {
  const chunkCounts = {};
  partitions.forEach((records, name) => {
    chunkCounts[name] = countChunks(name, records);
  });
  return JSON.stringify({schemaVersion: SCHEMA_VERSION, chunkCounts});
};

// Returns a Map from partition name to that partition's chunk keys.
export const parseRootValue = json => {
  const {schemaVersion, chunkCounts} = JSON.parse(json);
  if (schemaVersion !== SCHEMA_VERSION) {
    const message = `Unsupported schemaVersion ${schemaVersion}; expected ${SCHEMA_VERSION}`;
    throw schemaVersion > SCHEMA_VERSION
      ? new NewerSchemaVersionError(message)
      : new Error(message);
  }
  return new Map(
    Object.entries(chunkCounts).map(([name, chunkCount]) => [
      name,
      Array.from({length: chunkCount}, (_, index) => getChunkKey(name, index)),
    ]),
  );
};
