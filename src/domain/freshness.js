import {compareValues} from '../utils/collections';
import {HOUR_MS} from '../utils/localDate';
import {listActiveBoxes} from './boxes';
import {isFullChangeDue} from './fullChange';

const FULL_CHANNELS = [0xe8, 0xb8, 0x4a];
const EMPTY_CHANNELS = [0xd9, 0x8a, 0x3d];
const MIN_FRESH_FILL = 0.75;
const MAX_READY_FILL = 0.25;

export const calculateFill = ({lastScoopAt, scoopIntervalHours}, now) => {
  if (lastScoopAt === null) {
    return 0;
  }
  const elapsedHours = (now - Date.parse(lastScoopAt)) / HOUR_MS;
  return Math.min(1, Math.max(0, 1 - elapsedHours / scoopIntervalHours));
};

export const calculateColourHex = fill => {
  const channels = EMPTY_CHANNELS.map((empty, index) =>
    Math.round(empty + (FULL_CHANNELS[index] - empty) * fill),
  );
  const digits = channels.map(channel => channel.toString(16)).join('');
  return `#${digits.toUpperCase()}`;
};

export const isReadyForScoop = fill => fill <= MAX_READY_FILL;

export const describeFill = fill => {
  if (isReadyForScoop(fill)) {
    return 'Ready for a scoop';
  }
  return fill >= MIN_FRESH_FILL ? 'Fresh' : 'Doing fine';
};

export const describeRing = (name, fill) =>
  `${name}: ${describeFill(fill)}, ${Math.round(fill * 100)}%`;

const getLastScoopMs = box =>
  box.lastScoopAt === null ? -Infinity : Date.parse(box.lastScoopAt);

// Returns the active boxes, with the "needs you most" box first.
export const sortBoxesByPriority = (boxes, now) =>
  listActiveBoxes(boxes)
    .map(box => ({
      box,
      fill: calculateFill(box, now),
      isDue: isFullChangeDue(box, now),
      lastScoopMs: getLastScoopMs(box),
      createdMs: Date.parse(box.createdAt),
    }))
    .sort(
      (left, right) =>
        compareValues(left.fill, right.fill) ||
        compareValues(right.isDue, left.isDue) ||
        compareValues(left.lastScoopMs, right.lastScoopMs) ||
        compareValues(left.createdMs, right.createdMs) ||
        compareValues(left.box.id, right.box.id),
    )
    .map(({box}) => box);

export const calculateHouseholdFill = (boxes, now) => {
  const fills = listActiveBoxes(boxes).map(box => calculateFill(box, now));
  return fills.length === 0 ? null : Math.min(...fills);
};
