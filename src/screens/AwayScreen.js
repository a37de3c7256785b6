import {useDispatch, useSelector} from 'react-redux';
import AppText from '../components/common/AppText';
import Badge from '../components/common/Badge';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScrollContent from '../components/common/ScrollContent';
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

const EXPLANATION =
  'On away days, reminders rest and your streak waits for you. Past days can be added too.';

export default function AwayScreen() {
  const dispatch = useDispatch();
  const showOverlay = useOverlay();
  const periods = useSelector(selectPausePeriods);
  const currentPeriod = useSelector(selectCurrentPausePeriod);
  const today = useSelector(selectToday);

  const addButton = (
    <Button
      label="Add away days"
      mode={currentPeriod ? 'outlined' : 'contained'}
      onPress={() => showOverlay(AwaySheet)}
    />
  );

  const renderPeriod = period => (
    <ListRow
      key={period.startDate}
      icon="away"
      iconColor={period.endDate > today ? 'accent' : 'textSecondary'}
      title={describePausePeriod(period, today)}
      subtitle={formatCount(
        countDaysBetween(period.startDate, period.endDate),
        'day',
      )}
      hasChevron
      trailing={period === currentPeriod ? <Badge label="Now" /> : undefined}
      onPress={() => showOverlay(AwaySheet, {period})}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Away" />
      <ScrollContent>
        {periods.length === 0 ? (
          <EmptyState
            Illustration={SleepingCat}
            title="Going somewhere?"
            message={EXPLANATION}>
            {addButton}
          </EmptyState>
        ) : (
          <>
            <AppText color="textSecondary">{EXPLANATION}</AppText>
            {currentPeriod && (
              <Button
                label="I’m back"
                onPress={() => dispatch(endAwayDays())}
              />
            )}
            {addButton}
            <ListCard>{periods.map(renderPeriod).reverse()}</ListCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
