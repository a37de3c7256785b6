import {FULL_CHANGE, SCOOP} from '../../domain/careEvents';
import {HEALTH_NOTE, VET_VISIT} from '../../domain/catRecords';
import {useOverlay} from '../../hooks/useOverlay';
import HealthNoteSheet from '../cats/HealthNoteSheet';
import VetVisitSheet from '../cats/VetVisitSheet';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import CareEventSheet from './CareEventSheet';

export const SHEETS_BY_TYPE = {
  [SCOOP]: CareEventSheet,
  [FULL_CHANGE]: CareEventSheet,
  [HEALTH_NOTE]: HealthNoteSheet,
  [VET_VISIT]: VetVisitSheet,
};

const ICONS_BY_TYPE = {
  [SCOOP]: 'scoop',
  [FULL_CHANGE]: 'fullChange',
  [HEALTH_NOTE]: 'note',
  [VET_VISIT]: 'vet',
};

const getIconName = ({type, record}) =>
  record.tag && record.tag !== 'other' ? record.tag : ICONS_BY_TYPE[type];

// Tapping the row opens the entry's edit sheet.
export default function EntryRow({entry, ...rowProps}) {
  const showOverlay = useOverlay();
  const {type, record} = entry;
  return (
    <ListRow
      leading={
        <Avatar size={36}>
          <Icon name={getIconName(entry)} size={18} />
        </Avatar>
      }
      maxLineCount={3}
      onPress={() => showOverlay(SHEETS_BY_TYPE[type], {record})}
      {...rowProps}
    />
  );
}
