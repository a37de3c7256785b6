import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';

export default function NoticeCard({onDismiss, ...rowProps}) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow {...rowProps} />
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: spacing.tight,
  },
  row: {flex: 1},
});
