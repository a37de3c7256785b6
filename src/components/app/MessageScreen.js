import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SleepingCat from '../illustrations/SleepingCat';

export default function MessageScreen(props) {
  return (
    <Screen isFullScreen>
      <ScrollContent>
        <EmptyState Illustration={SleepingCat} {...props} />
      </ScrollContent>
    </Screen>
  );
}
