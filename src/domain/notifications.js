// A notification is {id, fireAt, repeat, content}. content is
// {title, body, target, action?}, where target is what a tap opens: {boxId},
// {catId}, or {} for Home.
import {addDays, toEpochMs, toLocalDate} from '../utils/localDate';

// Android allows 50 pending notifications and iOS 64.
export const MAX_PENDING_COUNT = 50;

export const PERMISSION_STATUS = {
  granted: 'granted',
  denied: 'denied',
  undetermined: 'undetermined',
};

export const NOTIFICATION_EVENT = {
  delivery: 'delivery',
  press: 'press',
  action: 'action',
};

export const SCOOP_ACTION = {id: 'scoop', title: 'Scooped'};
export const FULL_CHANGE_ACTION = {id: 'full-change', title: 'Done'};

export const REMINDER_CONTENT = {
  title: 'Time for a little scoop',
  body: 'A fresh box, whenever you’re ready.',
  target: {},
  action: SCOOP_ACTION,
};

export const buildPromptContent = box => ({
  title: 'Full-change day',
  body: `${box.name} is ready for all-new litter.`,
  target: {boxId: box.id},
  action: FULL_CHANGE_ACTION,
});

// The clinic and the reason are omitted because a lock screen is public.
export const buildFollowUpContent = cat => ({
  title: 'A little note for today',
  body: `${cat.name} has a follow-up.`,
  target: {catId: cat.id},
});

export const isReminder = ({content}) => content.action?.id === SCOOP_ACTION.id;

// Returns the first instant after now at which the local clock shows time.
export const calculateNextOccurrence = (time, now) => {
  const today = toLocalDate(now);
  const todayAt = toEpochMs(today, time);
  return todayAt > now ? todayAt : toEpochMs(addDays(today, 1), time);
};
