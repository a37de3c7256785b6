import {
  MAX_PENDING_COUNT,
  NOTIFICATION_EVENT,
  PERMISSION_STATUS,
  calculateNextOccurrence,
} from '../src/domain/notifications';
import {findById, removeById} from '../src/utils/collections';

const DEFAULT_STATE = {
  permission: PERMISSION_STATUS.granted,
  exactAlarmPermission: PERMISSION_STATUS.granted,
  // {id, fireAt, time, content}. time is 'HH:mm' for a daily repeat, else null.
  pending: [],
  // {id, deliveredAt, content}
  displayed: [],
  // The system page that was opened last: 'notifications' or 'exactAlarms'.
  openedSettings: null,
};

const toNotification = ({id, fireAt, time, content}) => ({
  id,
  fireAt,
  repeat: time !== null,
  content,
});

// Passing the last state as initialState simulates a restart of the phone.
export const createFakeNotifier = ({clock, initialState, onChange}) => {
  let state = {...DEFAULT_STATE, ...initialState};
  let handleEvent = null;
  // Presses from before subscribe, which is how a cold start receives them.
  const queuedEvents = [];

  const updateState = changes => {
    state = {...state, ...changes};
    onChange?.(state);
  };

  const isGranted = () => state.permission === PERMISSION_STATUS.granted;

  const listPending = () => state.pending.map(toNotification);

  const setPending = entries =>
    updateState({
      pending: [...entries].sort((left, right) => left.fireAt - right.fireAt),
    });

  const addPending = async entry => {
    if (!isGranted()) {
      return false;
    }
    if (!(entry.fireAt > clock.now())) {
      throw new Error(`fireAt ${entry.fireAt} is not in the future`);
    }
    const otherEntries = removeById(state.pending, entry.id);
    if (otherEntries.length >= MAX_PENDING_COUNT) {
      throw new Error(`${MAX_PENDING_COUNT} notifications are already pending`);
    }
    setPending([...otherEntries, entry]);
    return true;
  };

  const removeDisplayed = id =>
    updateState({displayed: removeById(state.displayed, id)});

  const fireEntry = entry => {
    const {id, time, content} = entry;
    const now = clock.now();
    const nextEntries =
      time === null
        ? []
        : [{...entry, fireAt: calculateNextOccurrence(time, now)}];
    setPending([...removeById(state.pending, id), ...nextEntries]);
    if (isGranted()) {
      const others = removeById(state.displayed, id);
      updateState({displayed: [...others, {id, deliveredAt: now, content}]});
    }
  };

  // Fires one at a time, so a handler that cancels a due notification loses it.
  const deliverDue = async () => {
    const delivered = [];
    while (state.pending[0]?.fireAt <= clock.now()) {
      const [entry] = state.pending;
      fireEntry(entry);
      if (isGranted()) {
        delivered.push(toNotification(entry));
        const {id, content} = entry;
        await handleEvent?.({type: NOTIFICATION_EVENT.delivery, id, content});
      }
    }
    return delivered;
  };

  const emitPress = async (type, id, {isBackground = false} = {}) => {
    const content = findById(state.displayed, id)?.content;
    if (!content) {
      throw new Error(`Notification ${id} is not displayed`);
    }
    if (type === NOTIFICATION_EVENT.action && !content.action) {
      throw new Error(`Notification ${id} has no action`);
    }
    removeDisplayed(id);
    const event = {type, id, content, isBackground};
    if (handleEvent) {
      await handleEvent(event);
    } else {
      queuedEvents.push(event);
    }
  };

  return {
    requestPermission: async () => {
      if (state.permission === PERMISSION_STATUS.undetermined) {
        updateState({permission: PERMISSION_STATUS.granted});
      }
      return state.permission;
    },
    getPermissionStatus: async () => state.permission,
    getExactAlarmStatus: async () => state.exactAlarmPermission,
    openNotificationSettings: async () =>
      updateState({openedSettings: 'notifications'}),
    openExactAlarmSettings: async () =>
      updateState({openedSettings: 'exactAlarms'}),
    scheduleDaily: (id, time, content) => {
      const fireAt = calculateNextOccurrence(time, clock.now());
      return addPending({id, fireAt, time, content});
    },
    scheduleOnce: (id, date, content) =>
      addPending({id, fireAt: date.getTime(), time: null, content}),
    cancel: async id => setPending(removeById(state.pending, id)),
    cancelAll: async () => setPending([]),
    dismiss: async id => removeDisplayed(id),
    getPending: async () => listPending(),
    getDisplayed: async () => state.displayed,
    subscribe: async handler => {
      handleEvent = handler;
      await Promise.all(queuedEvents.splice(0).map(event => handler(event)));
    },

    getState: () => state,
    setPermission: permission => updateState({permission}),
    setExactAlarmPermission: exactAlarmPermission =>
      updateState({exactAlarmPermission}),
    listPending,
    listDisplayed: () => state.displayed,
    deliverDue,
    pressNotification: id => emitPress(NOTIFICATION_EVENT.press, id),
    pressAction: (id, options) =>
      emitPress(NOTIFICATION_EVENT.action, id, options),
  };
};
