import {createPhotoStore} from '../../src/services/photoStore';

const ASSET = {
  uri: 'file:///tmp/my%20cat.jpg',
  type: 'image/jpg',
  width: 1024,
  height: 768,
};

const createStore = ({
  response = {assets: [ASSET]},
  cameraPermission = 'granted',
  platform = 'ios',
} = {}) => {
  const paths = new Set(['/tmp/my cat.jpg']);
  const unlink = async path => {
    if (!paths.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  };
  const fileSystem = {
    DocumentDirectoryPath: '/old/Documents',
    mkdir: jest.fn(),
    exists: async path => paths.has(path),
    moveFile: (from, to) => unlink(from).then(() => paths.add(to)),
    unlink,
  };
  const launchPicker = jest.fn(async () => response);
  const photoStore = createPhotoStore({
    fileSystem,
    imagePicker: {launchCamera: launchPicker, launchImageLibrary: launchPicker},
    permissions: {
      PERMISSIONS: {IOS: {CAMERA: 'camera'}},
      request: async () => cameraPermission,
    },
    platform,
  });
  return {photoStore, fileSystem, launchPicker, paths};
};

test('the picker is asked for at most 1024 px', async () => {
  const {photoStore, launchPicker} = createStore();

  await photoStore.pickPhoto('library');

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1024, maxHeight: 1024}),
  );
});

test('a picked file moves into the documents directory', async () => {
  const {photoStore, paths} = createStore();

  const {photoUri} = await photoStore.pickPhoto('camera');

  expect([...paths]).toEqual([`/old/Documents/${photoUri}`]);
});

test('a photoUri resolves after the documents directory moves', async () => {
  const {photoStore, fileSystem} = createStore();
  const {photoUri} = await photoStore.pickPhoto('library');

  fileSystem.DocumentDirectoryPath = '/new/Documents';

  expect(photoStore.resolvePhotoUri(photoUri)).toMatch(
    /^file:\/\/\/new\/Documents\/photos\/[\w-]+\.jpg$/,
  );
});

test('the photo directory is excluded from iCloud backups', async () => {
  const {photoStore, fileSystem} = createStore();

  await photoStore.pickPhoto('library');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/old/Documents/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('an unscaled picture is refused and its file deleted', async () => {
  const {photoStore, paths} = createStore({
    response: {assets: [{...ASSET, height: 1025}]},
  });

  expect(await photoStore.pickPhoto('library')).toEqual({
    status: 'unsupported',
  });
  expect(paths.size).toBe(0);
});

test.each([
  [{cameraPermission: 'blocked'}, 'denied'],
  [{cameraPermission: 'blocked', platform: 'android'}, 'picked'],
  [{response: {didCancel: true}}, 'cancelled'],
  [{response: {errorCode: 'permission'}}, 'denied'],
  [{response: {errorCode: 'camera_unavailable'}}, 'unavailable'],
])('the camera with %j gives the status %s', async (options, status) => {
  const {photoStore} = createStore(options);

  expect(await photoStore.pickPhoto('camera')).toMatchObject({status});
});

test('deletePhoto resolves when the file is missing', async () => {
  const {photoStore} = createStore();

  await expect(
    photoStore.deletePhoto('photos/missing.jpg'),
  ).resolves.toBeUndefined();
});
