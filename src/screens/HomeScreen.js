import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import SectionHeader from '../components/common/SectionHeader';
import TextButton from '../components/common/TextButton';
import BoxCarousel from '../components/home/BoxCarousel';
import FocusBoxCard from '../components/home/FocusBoxCard';
import HomeHeader from '../components/home/HomeHeader';
import ReminderNotice from '../components/home/ReminderNotice';
import StreakSummary from '../components/home/StreakSummary';
import EmptyRing from '../components/ring/EmptyRing';
import HouseholdRing from '../components/ring/HouseholdRing';
import RewardAnimation from '../components/ring/RewardAnimation';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import {
  selectArchivedBoxes,
  selectFocusBox,
  selectHouseholdFill,
  selectIsRewardPlaying,
} from '../store/selectors';
import {spacing} from '../styles/theme';

export default function HomeScreen({navigation}) {
  const fill = useSelector(selectHouseholdFill);
  const focusBox = useSelector(selectFocusBox);
  const archivedCount = useSelector(selectArchivedBoxes).length;
  const isRewardPlaying = useSelector(selectIsRewardPlaying);
  const ringSize = useIsShortScreen() ? 172 : 224;
  const scrollRef = useRef(null);

  // A scoop fills the ring, so it is brought into view.
  useEffect(() => {
    if (fill === 1) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [fill]);

  const openBox = box => navigation.navigate('BoxDetail', {boxId: box.id});
  const openNewBox = () => navigation.navigate('BoxEdit');

  return (
    <Screen>
      <ScrollContent ref={scrollRef} contentStyle={styles.content}>
        <HomeHeader />
        {focusBox ? (
          <>
            <View style={styles.ring}>
              <HouseholdRing fill={fill} size={ringSize}>
                {isRewardPlaying && <RewardAnimation size={ringSize} />}
              </HouseholdRing>
            </View>
            <StreakSummary onPress={() => navigation.navigate('Calendar')} />
            <FocusBoxCard box={focusBox} onPress={() => openBox(focusBox)} />
            <ReminderNotice />
            <SectionHeader title="Your boxes">
              <TextButton label="Add a box" onPress={openNewBox} />
            </SectionHeader>
            <BoxCarousel onBoxPress={openBox} />
          </>
        ) : (
          <EmptyState
            Illustration={EmptyRing}
            title="No boxes just now"
            message="Add one to light up the ring.">
            <Button label="Add a box" onPress={openNewBox} />
          </EmptyState>
        )}
        {archivedCount > 0 && (
          <ListCard>
            <ListRow
              icon="archive"
              iconColor="textSecondary"
              title="Archived boxes"
              value={archivedCount}
              hasChevron
              onPress={() => navigation.navigate('ArchivedBoxes')}
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  ring: {marginVertical: spacing.tight},
});
