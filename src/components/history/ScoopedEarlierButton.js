import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useOverlay} from '../../hooks/useOverlay';
import {selectHasActiveBox} from '../../store/selectors';
import HeaderIconButton from '../common/HeaderIconButton';
import TextButton from '../common/TextButton';
import ScoopedEarlierSheet from './ScoopedEarlierSheet';

const LABEL = 'Scooped earlier';

export default function ScoopedEarlierButton() {
  const showOverlay = useOverlay();
  const hasActiveBox = useSelector(selectHasActiveBox);
  const isLargeText = useIsLargeText();
  const openSheet = () => showOverlay(ScoopedEarlierSheet);

  if (!hasActiveBox) {
    return null;
  }
  return isLargeText ? (
    <HeaderIconButton icon="add" label={LABEL} onPress={openSheet} />
  ) : (
    <TextButton label={LABEL} variant="label" onPress={openSheet} />
  );
}
