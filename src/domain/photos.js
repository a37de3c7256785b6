// photoUri is relative to the documents directory, whose absolute path changes
// when iOS updates the app.
export const PHOTO_DIRECTORY = 'photos';
export const MAX_PHOTO_SIZE_PX = 1024;

export const PICK_STATUS = {
  picked: 'picked',
  cancelled: 'cancelled',
  denied: 'denied',
  unavailable: 'unavailable',
  unsupported: 'unsupported',
  failed: 'failed',
};

export const createPhotoUri = fileName => `${PHOTO_DIRECTORY}/${fileName}`;

export const listPhotoUris = ({boxes, cats}) =>
  [...boxes, ...cats].map(record => record.photoUri).filter(Boolean);
