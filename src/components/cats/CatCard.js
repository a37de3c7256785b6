import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {describeCat} from '../../domain/cats';
import {describeFollowUp} from '../../domain/describeEntry';
import {useIsLargeText} from '../../hooks/useFontScale';
import {
  selectHousehold,
  selectNextFollowUpDate,
  selectToday,
} from '../../store/selectors';
import {spacing} from '../../styles/theme';
import {joinSpokenParts} from '../../utils/formatText';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import CatAvatar from './CatAvatar';

export default function CatCard({cat, onPress}) {
  const today = useSelector(selectToday);
  const details = describeCat(useSelector(selectHousehold), cat, today);
  const followUpDate = useSelector(state =>
    selectNextFollowUpDate(state, cat.id),
  );
  const followUpText = describeFollowUp(followUpDate, today);
  const avatarSize = useIsLargeText() ? 44 : 60;
  return (
    <Card
      aria-label={joinSpokenParts(cat.name, details, followUpText)}
      onPress={onPress}
      style={styles.card}>
      <CatAvatar cat={cat} size={avatarSize} />
      <View style={styles.text}>
        <AppText variant="section">{cat.name}</AppText>
        {details !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
        {followUpText && (
          <View style={styles.badge}>
            <Badge label={followUpText} />
          </View>
        )}
      </View>
      <Icon name="forward" color="textSecondary" size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1, gap: 2},
  badge: {alignItems: 'flex-start', marginTop: spacing.tight},
});
