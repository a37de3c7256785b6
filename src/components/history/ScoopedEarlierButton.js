import {useSelector} from 'react-redux';
import {useOverlay} from '../../hooks/useOverlay';
import {selectHasActiveBox} from '../../store/selectors';
import TextButton from '../common/TextButton';
import ScoopedEarlierSheet from './ScoopedEarlierSheet';

export default function ScoopedEarlierButton() {
  const showOverlay = useOverlay();
  const hasActiveBox = useSelector(selectHasActiveBox);
  return (
    hasActiveBox && (
      <TextButton
        label="Scooped earlier"
        variant="label"
        onPress={() => showOverlay(ScoopedEarlierSheet)}
      />
    )
  );
}
