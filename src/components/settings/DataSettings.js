import {useSelector} from 'react-redux';
import {useOverlay} from '../../hooks/useOverlay';
import {selectDevice, selectToday} from '../../store/selectors';
import {formatShortRelativeDate} from '../../utils/formatDate';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import EraseDialog from './EraseDialog';
import {useDataTransfer} from './useDataTransfer';

export default function DataSettings() {
  const showOverlay = useOverlay();
  const {startBackup, startExport, startRestore} = useDataTransfer();
  const {lastBackupDate} = useSelector(selectDevice);
  const today = useSelector(selectToday);
  return (
    <ListCard>
      <ListRow
        icon="download"
        title="Save a backup"
        value={lastBackupDate && formatShortRelativeDate(lastBackupDate, today)}
        hasChevron
        onPress={startBackup}
      />
      <ListRow
        icon="upload"
        title="Restore a backup"
        hasChevron
        onPress={startRestore}
      />
      <ListRow
        icon="table"
        title="Export history"
        value="CSV"
        hasChevron
        onPress={startExport}
      />
      <ListRow
        icon="delete"
        title="Erase all data"
        hasChevron
        onPress={() => showOverlay(EraseDialog)}
      />
    </ListCard>
  );
}
