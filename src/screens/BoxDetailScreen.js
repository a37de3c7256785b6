import {useDispatch, useSelector} from 'react-redux';
import BoxCareActions from '../components/boxes/BoxCareActions';
import BoxSchedule from '../components/boxes/BoxSchedule';
import BoxStatus from '../components/boxes/BoxStatus';
import CatAvatar from '../components/cats/CatAvatar';
import Button from '../components/common/Button';
import Chip from '../components/common/Chip';
import ChipGroup from '../components/common/ChipGroup';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PlaceholderCard from '../components/common/PlaceholderCard';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScrollContent from '../components/common/ScrollContent';
import SectionHeader from '../components/common/SectionHeader';
import TextButton from '../components/common/TextButton';
import ConfirmDialog from '../components/overlays/ConfirmDialog';
import {listLinkedCats} from '../domain/boxCats';
import {useOverlay} from '../hooks/useOverlay';
import {useRouteRecord} from '../hooks/useRouteRecord';
import {selectBoxById, selectHousehold} from '../store/selectors';
import {archiveBox, deleteBox, unarchiveBox} from '../store/thunks/boxThunks';

export default function BoxDetailScreen({navigation, route}) {
  const {boxId} = route.params;
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const box = useRouteRecord(selectBoxById, boxId);
  const cats = listLinkedCats(useSelector(selectHousehold), boxId);
  if (!box) {
    return <Screen />;
  }

  const handleArchivePress = () => {
    navigation.goBack();
    dispatch(archiveBox(boxId));
  };

  const handleDeletePress = () =>
    showOverlay(ConfirmDialog, {
      title: `Delete ${box.name}?`,
      message:
        'Its history goes too, and can’t be brought back. An archived box keeps its history.',
      alternative: !box.archived && {
        label: 'Archive instead',
        onPress: handleArchivePress,
      },
      confirmLabel: 'Delete',
      onConfirm: () => dispatch(deleteBox(boxId)),
    });

  return (
    <Screen>
      <ScreenHeader title={box.name}>
        <TextButton
          label="Edit"
          onPress={() => navigation.navigate('BoxEdit', {boxId})}
        />
      </ScreenHeader>
      <ScrollContent>
        <BoxStatus box={box} />
        {box.archived ? (
          <Button
            label="Bring back"
            onPress={() => dispatch(unarchiveBox(boxId))}
          />
        ) : (
          <BoxCareActions box={box} />
        )}
        <BoxSchedule box={box} />
        <SectionHeader title="Cats" />
        {cats.length === 0 ? (
          <PlaceholderCard text="No cats are linked to this box yet." />
        ) : (
          <ChipGroup>
            {cats.map(cat => (
              <Chip
                key={cat.id}
                label={cat.name}
                avatar={<CatAvatar cat={cat} size={28} />}
                onPress={() =>
                  navigation.navigate('CatDetail', {catId: cat.id})
                }
              />
            ))}
          </ChipGroup>
        )}
        <ListCard>
          <ListRow
            icon="history"
            iconColor="textSecondary"
            title="Care history"
            hasChevron
            onPress={() => navigation.navigate('History', {boxId})}
          />
          {!box.archived && (
            <ListRow
              icon="archive"
              iconColor="textSecondary"
              title="Archive"
              onPress={handleArchivePress}
            />
          )}
          <ListRow
            icon="delete"
            iconColor="textSecondary"
            title="Delete"
            onPress={handleDeletePress}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
