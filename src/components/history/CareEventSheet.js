import {useDispatch, useSelector} from 'react-redux';
import {ENTRY_TYPE_LABELS} from '../../domain/history';
import {createCareEventFormSchema} from '../../domain/validation/formSchemas';
import {useServices} from '../../hooks/useServices';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {selectBoxById} from '../../store/selectors';
import {deleteCareEvent, moveCareEvent} from '../../store/thunks/careThunks';
import {toLocalDate, toLocalTime} from '../../utils/localDate';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import FormSheet from '../forms/FormSheet';
import EventTimeFields from './EventTimeFields';

export default function CareEventSheet({record: event, onClose}) {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const box = useSelector(state => selectBoxById(state, event.boxId));

  const form = useValidatedForm({
    schema: createCareEventFormSchema(clock.now),
    defaultValues: {date: toLocalDate(event.at), time: toLocalTime(event.at)},
    onSave: ({instant}) => {
      // An unedited event keeps its seconds and the localDate it was logged with.
      if (form.isDirty) {
        dispatch(moveCareEvent(event, instant));
      }
      onClose();
    },
  });

  return (
    <FormSheet
      title={ENTRY_TYPE_LABELS[event.type]}
      form={form}
      onDelete={() => dispatch(deleteCareEvent(event))}
      onClose={onClose}>
      <ListCard>
        <ListRow icon="tray" title={box.name} />
      </ListCard>
      <EventTimeFields form={form} />
    </FormSheet>
  );
}
