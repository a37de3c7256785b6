import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import MessageScreen from '../components/app/MessageScreen';
import AlertText from '../components/common/AlertText';
import Button from '../components/common/Button';
import EraseDialog from '../components/settings/EraseDialog';
import {useDataTransfer} from '../components/settings/useDataTransfer';
import {useOverlay} from '../hooks/useOverlay';
import {selectStorageStatus} from '../store/selectors';
import {STORAGE_STATUS} from '../store/slices/sessionSlice';
import {launchApp} from '../store/thunks/lifecycleThunks';

const TEXT_BY_STATUS = {
  [STORAGE_STATUS.unreadable]: {
    title: 'Your records didn’t open',
    message:
      'Nothing has been changed or removed. Restarting your phone often helps.',
  },
  [STORAGE_STATUS.newerVersion]: {
    title: 'Sandglow needs an update',
    message:
      'Your records were saved by a newer version. They’re untouched, and will open once you update.',
  },
};

export default function RecoveryScreen() {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const {startRestore} = useDataTransfer();
  const status = useSelector(selectStorageStatus);
  const [hasRetried, setHasRetried] = useState(false);

  const handleRetryPress = async () => {
    setHasRetried(false);
    await dispatch(launchApp());
    setHasRetried(true);
  };

  return (
    <MessageScreen {...TEXT_BY_STATUS[status]}>
      {hasRetried && (
        <AlertText message="They still didn’t open." align="center" />
      )}
      <Button label="Try again" onPress={handleRetryPress} />
      <Button label="Restore a backup" mode="outlined" onPress={startRestore} />
      <Button
        label="Start afresh"
        mode="text"
        onPress={() => showOverlay(EraseDialog)}
      />
    </MessageScreen>
  );
}
