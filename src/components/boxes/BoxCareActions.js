import {useDispatch, useSelector} from 'react-redux';
import {FULL_CHANGE, SCOOP} from '../../domain/careEvents';
import {isFullChangeDay} from '../../domain/fullChange';
import {useOverlay} from '../../hooks/useOverlay';
import {selectToday} from '../../store/selectors';
import {LOG_RESULT, logBoxCare} from '../../store/thunks/careThunks';
import ActionBanner from '../common/ActionBanner';
import Button from '../common/Button';
import Columns from '../common/Columns';
import DuplicateCareDialog from './DuplicateCareDialog';

export default function BoxCareActions({box}) {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const today = useSelector(selectToday);

  const logCare = type => {
    const care = {boxId: box.id, type};
    if (dispatch(logBoxCare(care)) === LOG_RESULT.duplicate) {
      showOverlay(DuplicateCareDialog, {
        type,
        onConfirm: () => dispatch(logBoxCare({...care, allowDuplicate: true})),
      });
    }
  };

  return (
    <>
      {isFullChangeDay(box, today) && (
        <ActionBanner
          icon="fullChange"
          title="Full-change day"
          subtitle="Whenever you have a moment."
          actionLabel="Done"
          onAction={() => logCare(FULL_CHANGE)}
        />
      )}
      <Columns minWidth={164}>
        <Button label="Scoop this box" onPress={() => logCare(SCOOP)} />
        <Button
          label="Full change done"
          mode="outlined"
          onPress={() => logCare(FULL_CHANGE)}
        />
      </Columns>
    </>
  );
}
