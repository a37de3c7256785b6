import dayjs from 'dayjs';
import {useEffect, useReducer} from 'react';
import {useWindowDimensions} from 'react-native';
import AppText from '../../src/components/common/AppText';
import Card from '../../src/components/common/Card';
import Chip from '../../src/components/common/Chip';
import ChipGroup from '../../src/components/common/ChipGroup';
import ScrollContent from '../../src/components/common/ScrollContent';
import SectionHeader from '../../src/components/common/SectionHeader';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/utils/localDate';
import {SAMPLE_HOUSEHOLDS} from '../sampleHouseholds';

// Matches the media query in index.html.
const MIN_WINDOW_WIDTH = 780;
const REFRESH_INTERVAL_MS = 300;

const CLOCK_STEPS = {
  '+11 min': 11 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+6 hours': 6 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const PERMISSION_LABELS = {
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
  photos: 'Camera and photos',
};

const formatInstant = instant => dayjs(instant).format('ddd D MMM YYYY, HH:mm');

const NotificationCard = ({caption, content, children}) => (
  <Card>
    <AppText variant="caption" color="accent">
      {caption}
    </AppText>
    <AppText variant="row">{content.title}</AppText>
    <AppText variant="secondary" color="textSecondary">
      {content.body}
    </AppText>
    {children}
  </Card>
);

const NotificationList = ({notifier}) => (
  <>
    <SectionHeader
      title={`Pending notifications: ${notifier.listPending().length}`}
    />
    {notifier.listDisplayed().map(({id, content}) => (
      <NotificationCard key={id} caption="Delivered" content={content}>
        <ChipGroup>
          <Chip label="Tap" onPress={() => notifier.pressNotification(id)} />
          {content.action && (
            <Chip
              label={`Action: ${content.action.title}`}
              onPress={() => notifier.pressAction(id)}
            />
          )}
        </ChipGroup>
      </NotificationCard>
    ))}
    {notifier.listPending().map(({id, fireAt, repeat, content}) => (
      <NotificationCard
        key={id}
        caption={formatInstant(fireAt) + (repeat ? ', then daily' : '')}
        content={content}
      />
    ))}
  </>
);

export default function ControlPanel({controls, services: {clock, notifier}}) {
  const {width} = useWindowDimensions();
  const [, refreshPanel] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(
      () => notifier.deliverDue().then(refreshPanel),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [notifier]);

  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <ScrollContent>
      <SectionHeader title="Replace the data with a sample" />
      <ChipGroup>
        {Object.keys(SAMPLE_HOUSEHOLDS).map(name => (
          <Chip
            key={name}
            label={name}
            onPress={() => controls.loadSample(name)}
          />
        ))}
      </ChipGroup>

      <SectionHeader title={`Clock: ${formatInstant(clock.now())}`} />
      <ChipGroup>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => controls.setTime(clock.now() + durationMs)}
          />
        ))}
        <Chip label="Reset" onPress={() => controls.setTime(Date.now())} />
      </ChipGroup>

      <SectionHeader title="Permissions" />
      <ChipGroup>
        {Object.entries(controls.getPermissions()).map(([name, status]) => (
          <Chip
            key={name}
            label={`${PERMISSION_LABELS[name]}: ${status}`}
            isSelected={status === 'granted'}
            onPress={() =>
              controls.setPermission(
                name,
                status === 'granted' ? 'denied' : 'granted',
              )
            }
          />
        ))}
      </ChipGroup>

      <NotificationList notifier={notifier} />
    </ScrollContent>
  );
}
