import * as v from 'valibot';
import {mapCollections} from './backupFormat';
import {RECORD_SCHEMAS, headerSchema} from './backupSchemas';
import {TransferError} from './transferResult';

const PARSE_CONFIG = {abortEarly: true};

const getId = record => record.id;

// A cat and a box can have many closed links, but only one open link.
const getLinkKey = ({boxId, catId, unlinkedAt}, index) =>
  unlinkedAt === null ? JSON.stringify([boxId, catId]) : index;

const KEY_GETTERS = {
  boxes: getId,
  cats: getId,
  boxCats: getLinkKey,
  careEvents: getId,
  healthNotes: getId,
  vetVisits: getId,
  photos: photo => photo.photoUri,
};

// Each row is [collection, field, referenced collection].
const REFERENCES = [
  ['careEvents', 'boxId', 'boxes'],
  ['healthNotes', 'catId', 'cats'],
  ['vetVisits', 'catId', 'cats'],
  ['boxCats', 'boxId', 'boxes'],
  ['boxCats', 'catId', 'cats'],
  ['boxes', 'photoUri', 'photos'],
  ['cats', 'photoUri', 'photos'],
];

const getFieldName = ({issues}) => issues[0].path?.[0].key;

const findIntegrityIssue = collections => {
  const keySets = {};
  for (const [collectionName, getKey] of Object.entries(KEY_GETTERS)) {
    const keys = collections[collectionName].map(getKey);
    keySets[collectionName] = new Set(keys);
    if (keySets[collectionName].size < keys.length) {
      return {type: 'duplicateRecord', collectionName};
    }
  }
  for (const [collectionName, fieldName, targetName] of REFERENCES) {
    const index = collections[collectionName].findIndex(
      ({[fieldName]: key}) => key !== null && !keySets[targetName].has(key),
    );
    if (index !== -1) {
      return {type: 'missingReference', collectionName, index, fieldName};
    }
  }
  return null;
};

// Resolves to a normalized copy of backupDocument. Rejects at the first issue
// with a TransferError whose userMessage is describeIssue(issue).
export const validateBackup = async (
  backupDocument,
  {describeIssue, onProgress},
) => {
  const createError = issue =>
    new TransferError(
      `Invalid backup document: ${JSON.stringify(issue)}`,
      describeIssue(issue),
    );

  const parseRecords = (collectionName, records, offset) =>
    records.map((record, index) => {
      const schema = RECORD_SCHEMAS[collectionName];
      const result = v.safeParse(schema, record, PARSE_CONFIG);
      if (!result.success) {
        throw createError({
          type: 'invalidRecord',
          collectionName,
          index: offset + index,
          fieldName: getFieldName(result),
        });
      }
      return result.output;
    });

  const header = v.safeParse(headerSchema, backupDocument, PARSE_CONFIG);
  if (!header.success) {
    throw createError({type: 'invalidHeader', fieldName: getFieldName(header)});
  }
  const entries = await mapCollections(header.output, parseRecords, onProgress);
  const collections = Object.fromEntries(
    entries.map(([name, batches]) => [name, batches.flat()]),
  );
  const integrityIssue = findIntegrityIssue(collections);
  if (integrityIssue !== null) {
    throw createError(integrityIssue);
  }
  return {...header.output, ...collections};
};
