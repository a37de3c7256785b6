// Stand-ins for the three native libraries, written from their source and backed
// by a real directory.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';

const createFileSystem = (cacheDirectory, platform) => ({
  CachesDirectoryPath: cacheDirectory,
  exists: async path => fs.existsSync(path),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  stat: async path => fs.statSync(path),
  readDir: async path =>
    fs.readdirSync(path).map(name => ({name, path: `${path}/${name}`})),
  appendFile: async (path, data, encoding) =>
    fs.appendFileSync(path, data, encoding),
  readFile: async (path, encoding) => fs.readFileSync(path, encoding),
  read: async (path, length, position, encoding) => {
    if (platform === 'ios') {
      throw new Error('Objective C type NSInteger is unsupported');
    }
    const bytes = fs.readFileSync(path);
    return bytes.toString(encoding, position, position + length);
  },
});

const createDocumentPicker = ({cacheDirectory, pickedPath, platform}) => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types:
    platform === 'ios'
      ? {json: 'public.json', plainText: 'public.plain-text'}
      : {json: 'application/json', plainText: 'text/plain'},
  pick: async () => {
    if (!fs.existsSync(pickedPath)) {
      throw Object.assign(new Error('Cancelled'), {code: 'OPERATION_CANCELED'});
    }
    const {size} = fs.statSync(pickedPath);
    return [{uri: pathToFileURL(pickedPath).href, size}];
  },
  saveDocuments: async ({sourceUris: [uri]}) => {
    fs.copyFileSync(fileURLToPath(uri), pickedPath);
    return [{uri: pathToFileURL(pickedPath).href, error: null}];
  },
  // iOS moves the picker's temporary copy. Android copies the user's file.
  keepLocalCopy: async ({files: [{uri, fileName}]}) => {
    const directory = `${cacheDirectory}/${randomUUID()}`;
    const localPath = `${directory}/${fileName}`;
    fs.mkdirSync(directory);
    const transferFile = platform === 'ios' ? fs.renameSync : fs.copyFileSync;
    transferFile(fileURLToPath(uri), localPath);
    return [{status: 'success', localUri: pathToFileURL(localPath).href}];
  },
});

// The picker returns the file at pickedPath, and is cancelled if there is none.
// The save dialog writes to the same path.
export const createFileTransferLibraries = (rootDirectory, platform) => {
  const cacheDirectory = `${rootDirectory}/app cache`;
  const pickedPath = `${rootDirectory}/backup é #1.json`;
  fs.mkdirSync(cacheDirectory);
  return {
    platform,
    fileSystem: createFileSystem(cacheDirectory, platform),
    share: {open: async () => ({success: true})},
    documentPicker: createDocumentPicker({
      cacheDirectory,
      pickedPath,
      platform,
    }),

    pickedPath,
    listCache: () => fs.readdirSync(cacheDirectory, {recursive: true}).sort(),
  };
};
