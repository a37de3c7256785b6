import {PERMISSION_STATUS} from '../../domain/notifications';
import {selectHousehold, selectPermissions} from '../selectors';

const CALL_TIMEOUT_MS = 5000;

// Resolves to null, after logging, when the call fails or times out.
const callNotifier = async ({notifier, logger}, method, ...args) => {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Timed out after ${CALL_TIMEOUT_MS} ms`)),
      CALL_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([notifier[method](...args), timeout]);
  } catch (error) {
    logger.logError(`Failed to call notifier.${method}`, error);
    return null;
  } finally {
    clearTimeout(timer);
  }
};

const scheduleNotification = (services, {id, fireAt, repeat, time, content}) =>
  repeat
    ? callNotifier(services, 'scheduleDaily', id, time, content)
    : callNotifier(services, 'scheduleOnce', id, new Date(fireAt), content);

// The status is null in a headless start, where the notifier checks it.
const canSchedule = state =>
  [PERMISSION_STATUS.granted, null].includes(
    selectPermissions(state).notifications,
  );

// createPlan is a planner from domain/notificationPlan. The calls of one step
// run concurrently, so a slow one delays no other notification.
export const rebuildNotifications = async (createPlan, {extra, getState}) => {
  const [pending, displayed] = await Promise.all([
    callNotifier(extra, 'getPending'),
    callNotifier(extra, 'getDisplayed'),
  ]);
  const plan = createPlan({
    household: selectHousehold(getState()),
    // session.now can be a minute old, and a past time cannot be scheduled.
    now: extra.clock.now(),
    pending,
    displayed: displayed ?? [],
  });

  if (plan.shouldCancelAll) {
    await callNotifier(extra, 'cancelAll');
  }
  await Promise.all(
    plan.cancelledIds.map(id => callNotifier(extra, 'cancel', id)),
  );
  const scheduled = canSchedule(getState()) ? plan.scheduled : [];
  await Promise.all([
    ...scheduled.map(notification => scheduleNotification(extra, notification)),
    ...plan.dismissedIds.map(id => callNotifier(extra, 'dismiss', id)),
  ]);
};
