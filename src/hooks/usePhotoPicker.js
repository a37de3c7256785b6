import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {PICK_STATUS} from '../domain/photos';
import {deleteUnusedPhotos, pickPhoto} from '../store/thunks/photoThunks';

const MESSAGES_BY_STATUS = {
  [PICK_STATUS.denied]:
    'Sandglow isn’t allowed to use your camera or photos. You can change that in your phone’s settings, or carry on without a photo.',
  [PICK_STATUS.unavailable]:
    'The camera isn’t available. You can choose a photo instead.',
  [PICK_STATUS.unsupported]:
    'That picture couldn’t be made smaller. Please try another one.',
  [PICK_STATUS.failed]: 'That photo couldn’t be added. Please try again.',
};

// Every picked file that no record uses is deleted when the form unmounts.
export const usePhotoPicker = onPick => {
  const dispatch = useDispatch();
  const [pickedPhotoUris] = useState(() => new Set());
  const [message, setMessage] = useState();

  useEffect(
    () => () => {
      dispatch(deleteUnusedPhotos([...pickedPhotoUris]));
    },
    [dispatch, pickedPhotoUris],
  );

  const pickFromSource = async source => {
    const {status, photoUri} = await dispatch(pickPhoto(source));
    setMessage(MESSAGES_BY_STATUS[status]);
    if (status === PICK_STATUS.picked) {
      pickedPhotoUris.add(photoUri);
      onPick(photoUri);
    }
  };

  return {pickFromSource, message};
};
