import {useSelector} from 'react-redux';
import {NOT_SCOOPED_TEXT} from '../../domain/describeBox';
import {calculateFill, describeFill} from '../../domain/freshness';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectNow, selectToday} from '../../store/selectors';
import {formatDateInSentence} from '../../utils/formatDate';
import {toLocalDate, toLocalTime} from '../../utils/localDate';
import ProfileSummary from '../common/ProfileSummary';
import BoxRing from '../ring/BoxRing';

export default function BoxStatus({box}) {
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const formatTime = useTimeFormatter();

  const formatLastScoop = at =>
    `Last scoop ${formatDateInSentence(toLocalDate(at), today)}, ${formatTime(toLocalTime(at))}`;

  return (
    <ProfileSummary
      picture={<BoxRing box={box} size={96} />}
      title={box.archived ? 'Archived' : describeFill(calculateFill(box, now))}
      titleVariant="header"
      subtitle={
        box.lastScoopAt ? formatLastScoop(box.lastScoopAt) : NOT_SCOOPED_TEXT
      }
    />
  );
}
