import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import CatAvatar from '../components/cats/CatAvatar';
import CatRecordSection from '../components/cats/CatRecordSection';
import WeightCard from '../components/cats/WeightCard';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Chip from '../components/common/Chip';
import ChipGroup from '../components/common/ChipGroup';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PlaceholderCard from '../components/common/PlaceholderCard';
import ProfileSummary from '../components/common/ProfileSummary';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScrollContent from '../components/common/ScrollContent';
import SectionHeader from '../components/common/SectionHeader';
import TextButton from '../components/common/TextButton';
import {listLinkedActiveBoxes} from '../domain/boxCats';
import {HEALTH_NOTE, VET_VISIT} from '../domain/catRecords';
import {describeCat} from '../domain/cats';
import {describeFollowUp} from '../domain/describeEntry';
import {useRouteRecord} from '../hooks/useRouteRecord';
import {
  selectCatById,
  selectCatNotes,
  selectCatVisits,
  selectHousehold,
  selectNextFollowUpDate,
  selectToday,
} from '../store/selectors';

export default function CatDetailScreen({navigation, route}) {
  const {catId} = route.params;
  const cat = useRouteRecord(selectCatById, catId);
  const household = useSelector(selectHousehold);
  const today = useSelector(selectToday);
  const notes = useSelector(state => selectCatNotes(state, catId));
  const visits = useSelector(state => selectCatVisits(state, catId));
  const followUpDate = useSelector(state =>
    selectNextFollowUpDate(state, catId),
  );
  if (!cat) {
    return <Screen />;
  }
  const boxes = listLinkedActiveBoxes(household, catId);
  const openHistory = type => navigation.navigate('History', {catId, type});

  return (
    <Screen>
      <ScreenHeader>
        <TextButton
          label="Edit"
          onPress={() => navigation.navigate('CatEdit', {catId})}
        />
      </ScreenHeader>
      <ScrollContent>
        <ProfileSummary
          picture={<CatAvatar cat={cat} size={80} />}
          title={cat.name}
          subtitle={describeCat(household, cat, today)}
        />
        {followUpDate && (
          <Card isHighlighted style={styles.followUp}>
            <ListRow icon="vet" title={describeFollowUp(followUpDate, today)} />
          </Card>
        )}
        {cat.notes !== '' && (
          <Card>
            <AppText selectable>{cat.notes}</AppText>
          </Card>
        )}
        <WeightCard notes={notes} />
        <CatRecordSection
          catId={catId}
          type={HEALTH_NOTE}
          records={notes}
          title="Health notes"
          addLabel="Add a health note"
          emptyText="Note a weight, an appetite or anything you notice."
          onSeeAll={openHistory}
        />
        <CatRecordSection
          catId={catId}
          type={VET_VISIT}
          records={visits}
          title="Vet visits"
          addLabel="Add a vet visit"
          emptyText="Visits and their follow-ups will appear here."
          onSeeAll={openHistory}
        />
        <SectionHeader title="Boxes" />
        {boxes.length === 0 ? (
          <PlaceholderCard text="Tap Edit to choose the boxes they use." />
        ) : (
          <ChipGroup>
            {boxes.map(({id: boxId, name}) => (
              <Chip
                key={boxId}
                icon="tray"
                label={name}
                onPress={() => navigation.navigate('BoxDetail', {boxId})}
              />
            ))}
          </ChipGroup>
        )}
        <ListCard>
          <ListRow
            icon="summary"
            title="Vet summary"
            hasChevron
            onPress={() => navigation.navigate('VetSummary', {catId})}
          />
          <ListRow
            icon="history"
            title="Care history"
            hasChevron
            onPress={() => openHistory(null)}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({followUp: {paddingVertical: 0}});
