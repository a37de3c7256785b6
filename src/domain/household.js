// A household is one immutable value. The functions in domain/ that change it
// return a new value that shares every unchanged collection with the old one.
export const EMPTY_HOUSEHOLD = {
  boxes: [],
  cats: [],
  boxCats: [],
  careEventsByMonth: {},
  healthNotes: [],
  vetVisits: [],
  pausePeriods: [],
  settings: {
    reminderEnabled: true,
    reminderTime: '19:00',
    quietWhenFresh: false,
    fullChangeTime: '10:00',
    weightUnit: 'kg',
    analyticsOptIn: false,
    onboarded: false,
    lastRewardDate: null,
  },
  streakCache: {current: 0, best: 0, computedForDate: null},
};

export const updateSettings = (household, changes) => ({
  ...household,
  settings: {...household.settings, ...changes},
});
