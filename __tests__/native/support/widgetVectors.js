// Converts the ISO instants of widgetVectors.json to epoch milliseconds.
// CommonJS, because scripts/test-native.js loads it without Babel.
const vectors = require('../widgetVectors.json');

const FILL_DECIMAL_PLACES = 9;

const parseBox = partialBox => {
  const box = {...vectors.boxDefaults, ...partialBox};
  return {
    ...box,
    lastScoopAt: box.lastScoopAt === null ? null : Date.parse(box.lastScoopAt),
    fullChangeDueAt: Date.parse(box.fullChangeDueAt),
    createdAt: Date.parse(box.createdAt),
  };
};

const parseVector = ({now, snapshot = null, ...vector}) => ({
  ...vector,
  now: Date.parse(now),
  snapshot: snapshot && {...snapshot, boxes: snapshot.boxes.map(parseBox)},
});

// Keeps the fields of result that expected lists, with fills at its precision.
const selectExpectedFields = (result, expected) => {
  const rings = result.rings.map(ring => ({
    ...ring,
    fill: Number(ring.fill.toFixed(FILL_DECIMAL_PLACES)),
  }));
  return Object.fromEntries(
    Object.entries({...result, rings}).filter(([key]) => key in expected),
  );
};

module.exports = {
  stateVectors: vectors.stateVectors.map(parseVector),
  textVectors: vectors.textVectors.map(parseVector),
  timelineVectors: vectors.timelineVectors.map(parseVector),
  selectExpectedFields,
};
