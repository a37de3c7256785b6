// Each planner compares the schedule with what the system holds. It takes
// {household, now, pending, displayed} and returns the calls to make. pending is
// null when the system failed to list it.
import {findById, indexById, removeById} from '../utils/collections';
import {HOUR_MS, toLocalDate} from '../utils/localDate';
import {listActiveBoxes} from './boxes';
import {isFullChangeDay} from './fullChange';
import {MAX_PENDING_COUNT, isReminder} from './notifications';
import {
  buildNotificationSchedule,
  getSingleReminderId,
} from './notificationSchedule';

const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;
const REISSUE_DELAY_MS = 10 * 1000;

const EMPTY_PLAN = {
  shouldCancelAll: false,
  cancelledIds: [],
  scheduled: [],
  dismissedIds: [],
};

const listIds = notifications => notifications.map(({id}) => id);

const excludeById = (notifications, excluded) =>
  notifications.filter(({id}) => !indexById(excluded).has(id));

// A reissued notification keeps its original time in content.dueAt.
const getDueAt = ({content, fireAt}) => content.dueAt ?? fireAt;

const reissueNotification = (notification, now) => {
  const {id, repeat, content} = notification;
  const dueAt = getDueAt(notification);
  return {
    id: repeat ? getSingleReminderId(toLocalDate(dueAt)) : id,
    fireAt: now + REISSUE_DELAY_MS,
    repeat: false,
    content: {...content, dueAt},
  };
};

const isEqualJson = (left, right) =>
  JSON.stringify(left) === JSON.stringify(right);

const isAlreadyPending = ({id, fireAt, content}, pending) => {
  const match = indexById(pending).get(id);
  return match?.fireAt === fireAt && isEqualJson(match.content, content);
};

// A late notification is one whose time has just passed, which an inexact alarm
// has not delivered yet, and which the current household still calls for.
const listLateNotifications = ({household, now, pending, displayed}) => {
  const undelivered = (pending ?? []).filter(notification => {
    const dueAt = getDueAt(notification);
    const isDelivered =
      findById(displayed, notification.id)?.deliveredAt >= dueAt;
    return dueAt <= now && now - dueAt < MAX_DELIVERY_DELAY_MS && !isDelivered;
  });
  if (undelivered.length === 0) {
    return [];
  }
  const earliestAt = Math.min(...undelivered.map(getDueAt));
  const earlierSchedule = buildNotificationSchedule(household, earliestAt - 1);
  // Targets are compared because a daily and a single reminder differ in id.
  return undelivered.filter(notification =>
    earlierSchedule.some(
      ({fireAt, content}) =>
        fireAt === getDueAt(notification) &&
        isEqualJson(content.target, notification.content.target),
    ),
  );
};

// Scheduling a pending id replaces that notification and needs no capacity.
const listChangedNotifications = (schedule, pending) => {
  const changed = schedule.filter(entry => !isAlreadyPending(entry, pending));
  const capacity = Math.max(0, MAX_PENDING_COUNT - pending.length);
  const overflow = excludeById(changed, pending).slice(capacity);
  return excludeById(changed, overflow);
};

const isObsolete = ({content, deliveredAt}, {boxes, cats}, now) => {
  const {boxId, catId} = content.target;
  if (boxId) {
    const box = findById(boxes, boxId);
    return !box || !isFullChangeDay(box, toLocalDate(now));
  }
  if (catId) {
    return !findById(cats, catId);
  }
  return listActiveBoxes(boxes).every(
    box => Date.parse(box.lastScoopAt) >= deliveredAt,
  );
};

const listObsoleteIds = ({household, now, displayed}) =>
  listIds(displayed.filter(entry => isObsolete(entry, household, now)));

// Starts again from nothing. Android drops the alarms of a force-stopped app
// while Notifee still lists them, so a late notification is reissued, not kept.
export const planReset = input => {
  const {household, now} = input;
  const reissued = listLateNotifications(input).map(notification =>
    reissueNotification(notification, now),
  );
  const schedule = buildNotificationSchedule(household, now);
  return {
    ...EMPTY_PLAN,
    shouldCancelAll: true,
    scheduled: [...reissued, ...schedule].slice(0, MAX_PENDING_COUNT),
    dismissedIds: listObsoleteIds(input),
  };
};

// Changes only what differs from the schedule.
export const planUpdate = input => {
  const {household, now, pending} = input;
  if (pending === null) {
    return planReset(input);
  }
  const schedule = buildNotificationSchedule(household, now);
  // A late daily reminder must not go on repeating beside single reminders.
  const late = listLateNotifications(input).map(notification =>
    notification.repeat && !findById(schedule, notification.id)
      ? reissueNotification(notification, now)
      : notification,
  );
  const expected = [...late, ...excludeById(schedule, late)];
  const cancelled = excludeById(pending, expected);
  const remaining = excludeById(pending, cancelled);
  return {
    ...EMPTY_PLAN,
    cancelledIds: listIds(cancelled),
    scheduled: listChangedNotifications(expected, remaining),
    dismissedIds: listObsoleteIds(input),
  };
};

// Follows the delivery of deliveredId and cancels nothing. Single reminders are
// therefore extended, not exchanged for the daily repeat.
export const planTopUp = (input, deliveredId) => {
  if (input.pending === null) {
    return EMPTY_PLAN;
  }
  const {household, now} = input;
  const pending = removeById(input.pending, deliveredId);
  const allowRepeat = !pending.some(
    entry => isReminder(entry) && !entry.repeat && getDueAt(entry) > now,
  );
  const schedule = buildNotificationSchedule(household, now, {allowRepeat});
  const late = listLateNotifications({...input, pending});
  return {
    ...EMPTY_PLAN,
    scheduled: listChangedNotifications(excludeById(schedule, late), pending),
  };
};
