import {compareValues, indexById} from '../utils/collections';
import {addDays, toEpochMs, toLocalDate} from '../utils/localDate';
import {listActiveBoxes} from './boxes';
import {
  calculateFullChangeDueDate,
  calculateFullChangePromptAt,
} from './fullChange';
import {
  MAX_PENDING_COUNT,
  REMINDER_CONTENT,
  buildFollowUpContent,
  buildPromptContent,
  calculateNextOccurrence,
} from './notifications';
import {findPeriodAt, normalizePeriods} from './periods';
import {isFreshDay} from './streak';

const SINGLE_REMINDER_COUNT = 30;
const FOLLOW_UP_TIME = '09:00';

export const getSingleReminderId = date => `reminder:${date}`;

// The periods without a reminder that end after firstDate.
const listSkippedPeriods = (household, firstDate) => {
  const periods = household.pausePeriods.filter(
    period => period.endDate > firstDate,
  );
  return household.settings.quietWhenFresh && isFreshDay(household, firstDate)
    ? normalizePeriods([
        ...periods,
        {startDate: firstDate, endDate: addDays(firstDate, 1)},
      ])
    : periods;
};

const buildSingleReminders = ({firstDate, time, skippedPeriods}) => {
  const reminders = [];
  let date = firstDate;
  while (reminders.length < SINGLE_REMINDER_COUNT) {
    const skippedPeriod = findPeriodAt(skippedPeriods, date);
    if (!skippedPeriod) {
      reminders.push({
        id: getSingleReminderId(date),
        fireAt: toEpochMs(date, time),
        repeat: false,
        content: REMINDER_CONTENT,
      });
    }
    date = skippedPeriod?.endDate ?? addDays(date, 1);
  }
  return reminders;
};

const buildReminders = (household, {now, allowRepeat}) => {
  const {reminderEnabled, reminderTime: time} = household.settings;
  if (!reminderEnabled || listActiveBoxes(household.boxes).length === 0) {
    return [];
  }
  const fireAt = calculateNextOccurrence(time, now);
  const firstDate = toLocalDate(fireAt);
  const skippedPeriods = listSkippedPeriods(household, firstDate);
  // An iOS daily repeat cannot skip a day.
  return allowRepeat && skippedPeriods.length === 0
    ? [{id: 'reminder', fireAt, repeat: true, time, content: REMINDER_CONTENT}]
    : buildSingleReminders({firstDate, time, skippedPeriods});
};

const buildPrompts = ({boxes, pausePeriods, settings}, {now, today}) => {
  const awayPeriods = pausePeriods.filter(period => period.endDate >= today);

  // A prompt that is due on an away day moves to the first day back.
  const calculateFireAt = box => {
    const awayPeriod =
      awayPeriods.length > 0 &&
      findPeriodAt(awayPeriods, calculateFullChangeDueDate(box));
    return awayPeriod
      ? toEpochMs(awayPeriod.endDate, settings.fullChangeTime)
      : calculateFullChangePromptAt(box, settings.fullChangeTime, now);
  };

  return listActiveBoxes(boxes).map(box => ({
    id: `full-change:${box.id}`,
    fireAt: calculateFireAt(box),
    repeat: false,
    content: buildPromptContent(box),
  }));
};

const buildFollowUps = ({cats, vetVisits}, today) => {
  const followUps = vetVisits
    .filter(({followUpDate}) => followUpDate !== null && followUpDate >= today)
    .map(({catId, followUpDate}) => ({
      id: `follow-up:${catId}:${followUpDate}`,
      fireAt: toEpochMs(followUpDate, FOLLOW_UP_TIME),
      repeat: false,
      content: buildFollowUpContent(indexById(cats).get(catId)),
    }));
  // Visits with the same cat and followUpDate share one id.
  return [...indexById(followUps).values()];
};

// Returns the notifications that should be pending at now: the reminders, then
// the others, earliest first. With allowRepeat false, the reminders are single
// ones even when no day is skipped.
export const buildNotificationSchedule = (
  household,
  now,
  {allowRepeat = true} = {},
) => {
  if (!household.settings.onboarded) {
    return [];
  }
  const today = toLocalDate(now);
  const datedNotifications = [
    ...buildPrompts(household, {now, today}),
    ...buildFollowUps(household, today),
  ]
    .filter(({fireAt}) => fireAt !== null && fireAt > now)
    .sort(
      (left, right) =>
        left.fireAt - right.fireAt || compareValues(left.id, right.id),
    );
  return [
    ...buildReminders(household, {now, allowRepeat}),
    ...datedNotifications,
  ].slice(0, MAX_PENDING_COUNT);
};
