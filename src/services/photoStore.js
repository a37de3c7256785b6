import {v4 as createId} from 'uuid';
import {
  MAX_PHOTO_SIZE_PX,
  PHOTO_DIRECTORY,
  PICK_STATUS,
  createPhotoUri,
} from '../domain/photos';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE_PX,
  maxHeight: MAX_PHOTO_SIZE_PX,
  quality: 0.8,
};

const STATUS_BY_ERROR_CODE = {
  permission: PICK_STATUS.denied,
  camera_unavailable: PICK_STATUS.unavailable,
};

const STATUS_BY_PERMISSION_RESULT = {
  blocked: PICK_STATUS.denied,
  denied: PICK_STATUS.denied,
  unavailable: PICK_STATUS.unavailable,
};

export const createPhotoStore = ({
  fileSystem,
  imagePicker,
  permissions,
  platform,
}) => {
  const getPath = relativePath =>
    `${fileSystem.DocumentDirectoryPath}/${relativePath}`;

  const createDirectory = () =>
    fileSystem.mkdir(getPath(PHOTO_DIRECTORY), {
      NSURLIsExcludedFromBackupKey: true,
    });

  const storeAsset = async ({uri, type, width, height}) => {
    const temporaryPath = decodeURI(uri.replace('file://', ''));
    // The picker returns an iOS GIF or a failed Android resize unscaled.
    if (Math.max(width, height) > MAX_PHOTO_SIZE_PX) {
      await fileSystem.unlink(temporaryPath);
      return {status: PICK_STATUS.unsupported};
    }
    const extension = type === 'image/png' ? 'png' : 'jpg';
    const photoUri = createPhotoUri(`${createId()}.${extension}`);
    await createDirectory();
    await fileSystem.moveFile(temporaryPath, getPath(photoUri));
    return {status: PICK_STATUS.picked, photoUri};
  };

  // source is 'camera' or 'library'. Resolves to {status, photoUri}.
  const pickPhoto = async source => {
    // On iOS the picker shows a black view instead of reporting a denied camera.
    if (source === 'camera' && platform === 'ios') {
      const result = await permissions.request(
        permissions.PERMISSIONS.IOS.CAMERA,
      );
      if (result in STATUS_BY_PERMISSION_RESULT) {
        return {status: STATUS_BY_PERMISSION_RESULT[result]};
      }
    }
    const {assets, didCancel, errorCode, errorMessage} =
      source === 'camera'
        ? await imagePicker.launchCamera(PICKER_OPTIONS)
        : await imagePicker.launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return {status: PICK_STATUS.cancelled};
    }
    if (errorCode in STATUS_BY_ERROR_CODE) {
      return {status: STATUS_BY_ERROR_CODE[errorCode]};
    }
    if (errorCode) {
      throw new Error(`The image picker failed: ${errorCode} ${errorMessage}`);
    }
    return storeAsset(assets[0]);
  };

  const listPhotos = async () => {
    await createDirectory();
    const files = await fileSystem.readDir(getPath(PHOTO_DIRECTORY));
    return files.map(file => createPhotoUri(file.name));
  };

  // unlink rejects when the file is missing, which is the intended outcome.
  const deletePhoto = async photoUri => {
    try {
      await fileSystem.unlink(getPath(photoUri));
    } catch (error) {
      if (await fileSystem.exists(getPath(photoUri))) {
        throw error;
      }
    }
  };

  const writePhoto = async (photoUri, base64) => {
    await createDirectory();
    await fileSystem.writeFile(getPath(photoUri), base64, 'base64');
  };

  return {
    pickPhoto,
    listPhotos,
    deletePhoto,
    writePhoto,
    readPhoto: photoUri => fileSystem.readFile(getPath(photoUri), 'base64'),
    resolvePhotoUri: photoUri => `file://${getPath(photoUri)}`,
  };
};
