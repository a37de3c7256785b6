import {useDispatch, useSelector} from 'react-redux';
import {PERMISSION_STATUS} from '../../domain/notifications';
import {selectDevice, selectPermissions} from '../../store/selectors';
import {
  exactAlarmOfferDismissed,
  reminderCardDismissed,
} from '../../store/slices/deviceSlice';
import {
  openExactAlarmSettings,
  openNotificationSettings,
} from '../../store/thunks/permissionThunks';
import NoticeCard from '../common/NoticeCard';

export default function ReminderNotice() {
  const dispatch = useDispatch();
  const device = useSelector(selectDevice);
  const {notifications, exactAlarms} = useSelector(selectPermissions);

  if (
    notifications === PERMISSION_STATUS.denied &&
    !device.isReminderCardDismissed
  ) {
    return (
      <NoticeCard
        icon="bellOff"
        title="Reminders are off — turn on in Settings"
        onPress={() => dispatch(openNotificationSettings())}
        onDismiss={() => dispatch(reminderCardDismissed())}
      />
    );
  }

  const canOfferExactAlarms =
    notifications === PERMISSION_STATUS.granted &&
    exactAlarms === PERMISSION_STATUS.denied;
  if (canOfferExactAlarms && !device.isExactAlarmOfferDismissed) {
    return (
      <NoticeCard
        icon="alarm"
        title="Allow on-time reminders"
        subtitle="Otherwise they can arrive a little late."
        onPress={() => {
          dispatch(exactAlarmOfferDismissed());
          dispatch(openExactAlarmSettings());
        }}
        onDismiss={() => dispatch(exactAlarmOfferDismissed())}
      />
    );
  }
  return null;
}
