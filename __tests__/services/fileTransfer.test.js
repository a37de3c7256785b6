import fs from 'node:fs';
import os from 'node:os';
import {createFileTransfer} from '../../src/services/fileTransfer';
import {createFileTransferLibraries} from './fileTransferLibraries';

const FILE = {
  title: 'History',
  fileName: 'history.csv',
  mimeType: 'text/csv',
  chunks: ['\ufeffZoë,', '100% 🐈'],
};

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/sandglow-`);
});

afterEach(() => fs.rmSync(rootDirectory, {recursive: true}));

const createService = platform => {
  const libraries = createFileTransferLibraries(rootDirectory, platform);
  jest.spyOn(libraries.share, 'open');
  return {...libraries, fileTransfer: createFileTransfer(libraries)};
};

const pickContent = ({fileTransfer, pickedPath}, content) => {
  fs.writeFileSync(pickedPath, content);
  return fileTransfer.pickFile();
};

const readSharedFile = share =>
  fs.readFileSync(
    share.open.mock.lastCall[0].url.replace('file://', ''),
    'utf8',
  );

test('shareFile shares the chunks as one UTF-8 file', async () => {
  const {fileTransfer, share} = createService('ios');

  await fileTransfer.shareFile(FILE);

  expect(readSharedFile(share)).toBe('\ufeffZoë,100% 🐈');
});

test('shareFile replaces an earlier export of the same name', async () => {
  const {fileTransfer, share} = createService('ios');
  await fileTransfer.shareFile(FILE);

  await fileTransfer.shareFile({...FILE, chunks: ['second']});

  expect(readSharedFile(share)).toBe('second');
});

test('shareFile keeps only the latest export in the cache', async () => {
  const {fileTransfer, listCache} = createService('android');
  await fileTransfer.shareFile(FILE);

  await fileTransfer.shareFile({...FILE, fileName: 'backup.json'});

  expect(listCache()).toEqual(['exports', 'exports/backup.json']);
});

test('shareFile neither shares nor keeps a partly written file', async () => {
  const {fileSystem, fileTransfer, listCache, share} = createService('ios');
  const {appendFile} = fileSystem;
  jest
    .spyOn(fileSystem, 'appendFile')
    .mockImplementationOnce(appendFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileTransfer.shareFile(FILE)).rejects.toThrow('ENOSPC');

  expect(share.open).not.toHaveBeenCalled();
  expect(listCache()).toEqual([]);
});

test.each([
  ['ios', true, true],
  ['ios', false, false],
  ['android', true, true],
  ['android', false, true],
])(
  'on %s, a share with success %s resolves to %s',
  async (platform, success, expected) => {
    const {fileTransfer, share} = createService(platform);
    share.open.mockResolvedValue({success});

    expect(await fileTransfer.shareFile(FILE)).toBe(expected);
  },
);

test('on Android, saveFile writes the chosen document', async () => {
  const {fileTransfer, pickedPath} = createService('android');

  expect(await fileTransfer.saveFile(FILE)).toBe(true);
  expect(fs.readFileSync(pickedPath, 'utf8')).toBe('\ufeffZoë,100% 🐈');
});

test('on iOS, saveFile reports a dismissed share sheet', async () => {
  const {fileTransfer, share} = createService('ios');
  share.open.mockResolvedValue({success: false});

  expect(await fileTransfer.saveFile(FILE)).toBe(false);
});

test('on Android, saveFile reports a dismissed save dialog', async () => {
  const {documentPicker, fileTransfer} = createService('android');
  const error = {code: 'OPERATION_CANCELED'};
  jest.spyOn(documentPicker, 'saveDocuments').mockRejectedValue(error);

  expect(await fileTransfer.saveFile(FILE)).toBe(false);
});

test('on Android, saveFile rejects when no data was written', async () => {
  const {documentPicker, fileTransfer} = createService('android');
  const response = [{error: 'No data was copied'}];
  jest.spyOn(documentPicker, 'saveDocuments').mockResolvedValue(response);

  await expect(fileTransfer.saveFile(FILE)).rejects.toThrow('No data');
});

test('shareText shares a message with the title as its subject', async () => {
  const {fileTransfer, share} = createService('ios');

  await fileTransfer.shareText({title: 'Miso', text: 'Summary'});

  expect(share.open).toHaveBeenCalledWith({
    title: 'Miso',
    subject: 'Miso',
    message: 'Summary',
    failOnCancel: false,
  });
});

test('pickFile resolves to null when the picker is cancelled', async () => {
  expect(await createService('ios').fileTransfer.pickFile()).toBeNull();
});

test('pickFile rejects when the picker fails', async () => {
  const {documentPicker, fileTransfer} = createService('ios');
  jest.spyOn(documentPicker, 'pick').mockRejectedValue(new Error('No window'));

  await expect(fileTransfer.pickFile()).rejects.toThrow('No window');
});

test.each(['ios', 'android'])(
  'on %s, readText decodes a character that spans two read chunks',
  async platform => {
    const text = `a${'🐈'.repeat(800000)}`;
    const file = await pickContent(createService(platform), text);

    // toBe would print megabytes on a failure.
    expect((await file.readText()) === text).toBe(true);
  },
);

test('readText rejects bytes that are not UTF-8', async () => {
  const bytes = Buffer.from('Zoë', 'latin1');
  const file = await pickContent(createService('ios'), bytes);

  await expect(file.readText()).rejects.toThrow('URI malformed');
});

test('readText rejects when keepLocalCopy reports an error', async () => {
  const service = createService('android');
  jest
    .spyOn(service.documentPicker, 'keepLocalCopy')
    .mockResolvedValue([{status: 'error', copyError: 'Offline'}]);
  const file = await pickContent(service, '{}');

  await expect(file.readText()).rejects.toThrow('Offline');
});

test('getSize makes no copy when the picker reports the size', async () => {
  const service = createService('android');
  const file = await pickContent(service, 'Zoë');

  expect(await file.getSize()).toBe(4);
  expect(service.listCache()).toEqual([]);
});

test('getSize measures a copy when the picker reports no size', async () => {
  const service = createService('android');
  const {pick} = service.documentPicker;
  service.documentPicker.pick = async () => [
    {...(await pick())[0], size: null},
  ];
  const file = await pickContent(service, 'Zoë');

  expect(await file.getSize()).toBe(4);
});

test.each(['ios', 'android'])(
  'on %s, deleteCopy removes the copy that was read',
  async platform => {
    const service = createService(platform);
    const file = await pickContent(service, '{}');
    await file.readText();

    await file.deleteCopy();

    expect(service.listCache()).toEqual([]);
  },
);

test.each([
  ['removes the unread temporary copy on iOS', 'ios', false],
  ['keeps the original document on Android', 'android', true],
])('deleteCopy %s', async (_, platform, expectedToExist) => {
  const service = createService(platform);
  const file = await pickContent(service, '{}');

  await file.deleteCopy();

  expect(fs.existsSync(service.pickedPath)).toBe(expectedToExist);
});

test('clearCache removes exports and imports, and no other file', async () => {
  const service = createService('android');
  fs.writeFileSync(`${service.fileSystem.CachesDirectoryPath}/other`, '');
  await service.fileTransfer.shareFile(FILE);
  await (await pickContent(service, '{}')).readText();

  await service.fileTransfer.clearCache();

  expect(service.listCache()).toEqual(['other']);
});

test('clearCache resolves when nothing was ever exported', async () => {
  const {fileTransfer} = createService('ios');

  await expect(fileTransfer.clearCache()).resolves.toBeUndefined();
});
