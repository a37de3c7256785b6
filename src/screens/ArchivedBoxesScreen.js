import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import LitterTray from '../components/illustrations/LitterTray';
import BoxRing from '../components/ring/BoxRing';
import {selectArchivedBoxes} from '../store/selectors';
import {unarchiveBox} from '../store/thunks/boxThunks';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';

export default function ArchivedBoxesScreen({navigation}) {
  const dispatch = useDispatch();
  const boxes = useSelector(selectArchivedBoxes);

  const renderBox = ({item: box}) => (
    <Card style={styles.card}>
      <ListRow
        leading={<BoxRing box={box} />}
        title={box.name}
        subtitle="Resting, with its history kept"
        hasChevron
        onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}
      />
      <Button
        label="Bring back"
        accessibilityLabel={`Bring back ${box.name}`}
        mode="outlined"
        onPress={() => dispatch(unarchiveBox(box.id))}
      />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title="Archived boxes" />
      <FlatList
        data={boxes}
        renderItem={renderBox}
        windowSize={5}
        contentContainerStyle={[layout.listContent, layout.cardGap]}
        ListEmptyComponent={
          <EmptyState
            Illustration={LitterTray}
            title="No archived boxes"
            message="A box you archive waits here, with its history."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap, paddingTop: spacing.gap},
});
