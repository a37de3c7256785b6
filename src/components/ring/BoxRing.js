import {useSelector} from 'react-redux';
import {calculateFill} from '../../domain/freshness';
import {selectNow} from '../../store/selectors';
import {colors} from '../../styles/theme';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import FreshnessRing from './FreshnessRing';

export default function BoxRing({box, size = 52}) {
  const now = useSelector(selectNow);
  const fill = box.archived ? null : calculateFill(box, now);
  return (
    <FreshnessRing name={box.name} fill={fill} size={size}>
      <Avatar
        photoUri={box.photoUri}
        size={size * 0.73}
        backgroundColor={colors.transparent}>
        <Icon name="tray" color="textSecondary" size={size * 0.38} />
      </Avatar>
    </FreshnessRing>
  );
}
