import {
  calculateColourHex,
  calculateFill,
  sortBoxesByPriority,
} from './freshness';
import {calculateFullChangeDueAt} from './fullChange';
import {calculateStreak, calculateStreakValidThroughDate} from './streak';

// Instants are epoch milliseconds: Swift's ISO 8601 decoder rejects fractions.
const buildSnapshotBox = (box, now) => ({
  id: box.id,
  name: box.name,
  fill: calculateFill(box, now),
  lastScoopAt: box.lastScoopAt === null ? null : Date.parse(box.lastScoopAt),
  scoopIntervalHours: box.scoopIntervalHours,
  fullChangeDueAt: calculateFullChangeDueAt(box),
  createdAt: Date.parse(box.createdAt),
});

export const buildWidgetSnapshot = (household, {now, today}) => {
  const boxes = sortBoxesByPriority(household.boxes, now).map(box =>
    buildSnapshotBox(box, now),
  );
  const [focusBox] = boxes;
  return {
    householdFill: focusBox?.fill ?? null,
    colourHex: focusBox ? calculateColourHex(focusBox.fill) : null,
    focusBoxName: focusBox?.name ?? null,
    streak: calculateStreak(household, today).current,
    streakValidThroughDate: calculateStreakValidThroughDate(household, today),
    boxes,
    updatedAt: now,
  };
};
