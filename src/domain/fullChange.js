import {addDaysToInstant, toEpochMs, toLocalDate} from '../utils/localDate';

export const calculateFullChangeDueAt = box =>
  addDaysToInstant(
    box.lastFullChangeAt ?? box.createdAt,
    box.fullChangeIntervalDays,
  );

export const calculateFullChangeDueDate = box =>
  toLocalDate(calculateFullChangeDueAt(box));

export const isFullChangeDue = (box, now) =>
  calculateFullChangeDueAt(box) <= now;

// True from the start of the due date, so the prompt never opens a screen that
// lacks the banner.
export const isFullChangeDay = (box, today) =>
  !box.archived && calculateFullChangeDueDate(box) <= today;

export const calculateFullChangePromptAt = (box, fullChangeTime, now) => {
  const promptAt = toEpochMs(calculateFullChangeDueDate(box), fullChangeTime);
  return promptAt > now ? promptAt : null;
};
