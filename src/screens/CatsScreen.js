import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import CatCard from '../components/cats/CatCard';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import HeaderIconButton from '../components/common/HeaderIconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SleepingCat from '../components/illustrations/SleepingCat';
import {selectCats} from '../store/selectors';
import {layout} from '../styles/layout';

export default function CatsScreen({navigation}) {
  const cats = useSelector(selectCats);
  const openNewCat = () => navigation.navigate('CatEdit');

  return (
    <Screen>
      <ScreenHeader title="Cats">
        <HeaderIconButton icon="add" label="Add a cat" onPress={openNewCat} />
      </ScreenHeader>
      <FlatList
        data={cats}
        renderItem={({item: cat}) => (
          <CatCard
            cat={cat}
            onPress={() => navigation.navigate('CatDetail', {catId: cat.id})}
          />
        )}
        windowSize={5}
        contentContainerStyle={[layout.listContent, layout.cardGap]}
        ListEmptyComponent={
          <EmptyState
            Illustration={SleepingCat}
            title="Who lives with you?"
            message="Keep each cat’s weight, health notes and vet visits in one calm place.">
            <Button label="Add your first cat" onPress={openNewCat} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
