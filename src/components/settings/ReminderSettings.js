import {useDispatch, useSelector} from 'react-redux';
import {PERMISSION_STATUS} from '../../domain/notifications';
import {useDateTimePicker} from '../../hooks/useDateTimePicker';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectPermissions} from '../../store/selectors';
import {
  openExactAlarmSettings,
  openNotificationSettings,
  requestNotificationPermission,
} from '../../store/thunks/permissionThunks';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';

function TimeRow({icon, title, value, onChange}) {
  const {pickTime} = useDateTimePicker();
  const formatTime = useTimeFormatter();
  return (
    <ListRow
      icon={icon}
      title={title}
      value={formatTime(value)}
      hasChevron
      onPress={() => pickTime({title, value, onChange})}
    />
  );
}

function PermissionRow({status}) {
  const dispatch = useDispatch();
  if (status === PERMISSION_STATUS.granted) {
    return <ListRow icon="check" title="Notifications" value="Allowed" />;
  }
  const isDenied = status === PERMISSION_STATUS.denied;
  return (
    <ListRow
      icon="bellOff"
      title="Notifications"
      subtitle={isDenied ? 'Turn on in your phone’s settings' : 'Tap to allow'}
      value="Off"
      hasChevron
      onPress={() =>
        dispatch(
          isDenied
            ? openNotificationSettings()
            : requestNotificationPermission(),
        )
      }
    />
  );
}

export default function ReminderSettings({settings, onChange}) {
  const dispatch = useDispatch();
  const permissions = useSelector(selectPermissions);
  return (
    <ListCard>
      <SwitchRow
        icon="bell"
        title="Evening reminder"
        isOn={settings.reminderEnabled}
        onChange={reminderEnabled => onChange({reminderEnabled})}
      />
      <TimeRow
        icon="clock"
        title="Reminder time"
        value={settings.reminderTime}
        onChange={reminderTime => onChange({reminderTime})}
      />
      <SwitchRow
        icon="quiet"
        title="Stay quiet once I’ve scooped"
        isOn={settings.quietWhenFresh}
        onChange={quietWhenFresh => onChange({quietWhenFresh})}
      />
      <TimeRow
        icon="fullChange"
        title="Full-change prompt"
        value={settings.fullChangeTime}
        onChange={fullChangeTime => onChange({fullChangeTime})}
      />
      {permissions.notifications !== null && (
        <PermissionRow status={permissions.notifications} />
      )}
      {permissions.exactAlarms === PERMISSION_STATUS.denied && (
        <ListRow
          icon="alarm"
          title="Allow on-time reminders"
          subtitle="Otherwise they can arrive a little late"
          hasChevron
          onPress={() => dispatch(openExactAlarmSettings())}
        />
      )}
    </ListCard>
  );
}
