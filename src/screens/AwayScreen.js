import {useDispatch, useSelector} from 'react-redux';
import ActionBanner from '../components/common/ActionBanner';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScrollContent from '../components/common/ScrollContent';
import SectionHeader from '../components/common/SectionHeader';
import TextButton from '../components/common/TextButton';
import SleepingCat from '../components/illustrations/SleepingCat';
import AwaySheet from '../components/settings/AwaySheet';
import {describePausePeriod} from '../domain/pausePeriods';
import {useOverlay} from '../hooks/useOverlay';
import {
  selectCurrentPausePeriod,
  selectPausePeriods,
  selectToday,
} from '../store/selectors';
import {endAwayDays} from '../store/thunks/awayThunks';
import {formatCount} from '../utils/formatText';
import {countDaysBetween} from '../utils/localDate';

const ADD_LABEL = 'Add away days';
const EXPLANATION =
  'On away days, reminders rest and your streak waits for you. Past days can be added too.';

export default function AwayScreen() {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const periods = useSelector(selectPausePeriods);
  const currentPeriod = useSelector(selectCurrentPausePeriod);
  const today = useSelector(selectToday);
  const openNewPeriod = () => showOverlay(AwaySheet);

  const renderPeriod = period => (
    <ListRow
      key={period.startDate}
      icon="calendar"
      iconColor={period.endDate > today ? 'accent' : 'textSecondary'}
      title={describePausePeriod(period, today)}
      subtitle={formatCount(
        countDaysBetween(period.startDate, period.endDate),
        'day',
      )}
      hasChevron
      onPress={() => showOverlay(AwaySheet, {period})}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Away" />
      <ScrollContent>
        {currentPeriod && (
          <ActionBanner
            icon="away"
            title="You’re away"
            subtitle="Home sooner than planned?"
            actionLabel="I’m back"
            onAction={() => dispatch(endAwayDays())}
          />
        )}
        {periods.length === 0 ? (
          <EmptyState
            Illustration={SleepingCat}
            title="Going somewhere?"
            message={EXPLANATION}>
            <Button label={ADD_LABEL} onPress={openNewPeriod} />
          </EmptyState>
        ) : (
          <>
            <SectionHeader title="Your away days">
              <TextButton
                label="Add"
                aria-label={ADD_LABEL}
                onPress={openNewPeriod}
              />
            </SectionHeader>
            <ListCard>{periods.map(renderPeriod).reverse()}</ListCard>
            <AppText variant="secondary" color="textSecondary">
              {EXPLANATION}
            </AppText>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
