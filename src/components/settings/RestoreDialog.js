import {useSelector} from 'react-redux';
import {countRecords} from '../../domain/backup/countRecords';
import {
  selectHousehold,
  selectIsOnboarded,
  selectIsStorageReady,
} from '../../store/selectors';
import {formatFullDate} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import ConfirmDialog from '../overlays/ConfirmDialog';

const describeRecords = household => {
  const counts = countRecords(household);
  const parts = [
    [counts.boxCount, 'box', 'boxes'],
    [counts.catCount, 'cat'],
    [counts.eventCount, 'scoop or change', 'scoops and changes'],
    [counts.noteCount, 'health note'],
    [counts.visitCount, 'vet visit'],
    [counts.photoCount, 'photo'],
  ]
    .filter(([count]) => count > 0)
    .map(part => formatCount(...part));
  return parts.join(', ') || 'Settings only';
};

const selectReplacedText = state => {
  if (!selectIsStorageReady(state)) {
    return 'The records that couldn’t be opened';
  }
  return selectIsOnboarded(state)
    ? describeRecords(selectHousehold(state))
    : 'Nothing. This phone has no records yet.';
};

export default function RestoreDialog({backup, ...props}) {
  const replacedText = useSelector(selectReplacedText);
  return (
    <ConfirmDialog
      title="Restore this backup?"
      message={`It was saved on ${formatFullDate(backup.createdDate)}.`}
      confirmLabel="Restore"
      {...props}>
      <ListCard>
        <ListRow
          title="It holds"
          subtitle={describeRecords(backup.household)}
        />
        <ListRow title="It replaces" subtitle={replacedText} />
      </ListCard>
    </ConfirmDialog>
  );
}
