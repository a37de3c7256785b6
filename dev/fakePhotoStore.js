import {v4 as createId} from 'uuid';
import {PICK_STATUS, createPhotoUri} from '../src/domain/photos';

const ONE_PIXEL_IMAGE =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQMAAAAl21bKAAAAA1BMVEXouEq6njD8AAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==';

// chooseImage resolves to base64 image data, or to null when cancelled.
// files maps photoUri to base64 data and is passed to onChange after a change.
export const createFakePhotoStore = ({
  chooseImage = async () => ONE_PIXEL_IMAGE,
  files = new Map(),
  onChange = () => {},
} = {}) => {
  let permission = 'granted';

  const writePhoto = async (photoUri, base64) => {
    files.set(photoUri, base64);
    await onChange(files);
  };

  const pickPhoto = async () => {
    if (permission === 'denied') {
      return {status: PICK_STATUS.denied};
    }
    const base64 = await chooseImage();
    if (base64 === null) {
      return {status: PICK_STATUS.cancelled};
    }
    const photoUri = createPhotoUri(`${createId()}.jpg`);
    await writePhoto(photoUri, base64);
    return {status: PICK_STATUS.picked, photoUri};
  };

  return {
    pickPhoto,
    writePhoto,
    listPhotos: async () => [...files.keys()],
    deletePhoto: async photoUri => {
      files.delete(photoUri);
      await onChange(files);
    },
    readPhoto: async photoUri => {
      if (!files.has(photoUri)) {
        throw new Error(`ENOENT: no such file ${photoUri}`);
      }
      return files.get(photoUri);
    },
    resolvePhotoUri: photoUri =>
      `data:image/jpeg;base64,${files.get(photoUri) ?? ''}`,

    getPermission: () => permission,
    setPermission: status => {
      permission = status;
    },
  };
};
