import {addBox} from '../src/domain/boxes';
import {
  FULL_CHANGE,
  SCOOP,
  addCareEvents,
  createEventTime,
} from '../src/domain/careEvents';
import {upsertCat} from '../src/domain/cats';
import {EMPTY_HOUSEHOLD, updateSettings} from '../src/domain/household';
import {
  addDays,
  listDatesBetween,
  toEpochMs,
  toLocalDate,
} from '../src/utils/localDate';

const BOX_NAMES = ['Upstairs', 'Laundry', 'Hallway', 'Porch', 'Study', 'Loft'];
const CAT_NAMES = ['Miso', 'Juniper', 'Olive', 'Biscuit', 'Pepper', 'Tofu'];
const SCOOP_TIMES = ['07:40', '19:20'];
const FULL_CHANGE_INTERVAL_DAYS = 14;
const NOTE_TEMPLATES = [
  {tag: 'appetite', text: 'Finished every bite'},
  {tag: 'weight', text: ''},
  {tag: 'behaviour', text: 'Slept in the sun all afternoon'},
  {tag: 'weight', text: 'Weighed before breakfast.'},
];

// Ids have the length of a UUID, so stored sizes are realistic.
const createIdGenerator = () => {
  let count = 0;
  return () => {
    count += 1;
    return `${count.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  };
};

const pickName = (names, index) => {
  const round = Math.floor(index / names.length);
  return names[index % names.length] + (round > 0 ? ` ${round + 1}` : '');
};

const generateDayEvents = ({boxIds, date, dayIndex, createId}) => {
  const createEvents = (ids, type, time, batchId) => {
    const eventTime = createEventTime(toEpochMs(date, time));
    return ids.map(boxId => ({
      id: createId(),
      type,
      boxId,
      ...eventTime,
      batchId,
    }));
  };
  const changedBoxIds = boxIds.filter(
    (_, index) => (dayIndex + index * 3) % FULL_CHANGE_INTERVAL_DAYS === 0,
  );
  return [
    ...SCOOP_TIMES.flatMap(time =>
      createEvents(boxIds, SCOOP, time, createId()),
    ),
    ...createEvents(changedBoxIds, FULL_CHANGE, '09:12', null),
  ];
};

const generateNotes = ({catId, noteCount, dayCount, today, createId}) =>
  Array.from({length: noteCount}, (_, index) => {
    const {tag, text} = NOTE_TEMPLATES[index % NOTE_TEMPLATES.length];
    const age = index / noteCount;
    const weightKg = Math.round(440 + 22 * age + 3 * Math.sin(age * 14)) / 100;
    return {
      id: createId(),
      catId,
      date: addDays(today, -1 - Math.floor(age * dayCount)),
      text,
      tag,
      weightKg: tag === 'weight' ? weightKg : null,
    };
  }).reverse();

const generateVisits = ({catId, dayCount, today, createId}) =>
  Array.from({length: Math.ceil(dayCount / 365)}, (_, index) => ({
    id: createId(),
    catId,
    date: addDays(today, -26 - index * 365),
    clinic: 'Elm Street Vets',
    reason: 'Yearly check-up',
    notes: 'Booster given. Teeth look good.',
    followUpDate: index === 0 ? addDays(today, 9) : null,
  }));

// A household scooped twice a day for dayCount days, ending yesterday, except on
// skippedDates. Each cat uses two boxes and has noteCount notes.
export const generateHousehold = ({
  now,
  boxCount,
  dayCount,
  catCount = 2,
  noteCount = 14,
  skippedDates = [],
  formatName = name => name,
}) => {
  const createId = createIdGenerator();
  const today = toLocalDate(now);
  const firstDate = addDays(today, -dayCount);
  const createdAt = toEpochMs(firstDate, '07:00');
  const boxIds = Array.from({length: boxCount}, createId);
  const catIds = Array.from({length: catCount}, createId);

  let household = updateSettings(EMPTY_HOUSEHOLD, {onboarded: true});
  boxIds.forEach((id, index) => {
    const fields = {name: formatName(pickName(BOX_NAMES, index))};
    household = addBox(household, {id, fields, catIds: [], now: createdAt});
  });
  catIds.forEach((id, index) => {
    household = upsertCat(household, {
      id,
      fields: {
        name: formatName(pickName(CAT_NAMES, index)),
        birthDate: addDays(firstDate, -Math.floor(2400 / (index * 5 + 1))),
      },
      boxIds: boxIds.slice(index % boxCount, (index % boxCount) + 2),
      now: createdAt,
    });
  });

  const events = listDatesBetween(firstDate, addDays(today, -1)).flatMap(
    (date, dayIndex) =>
      skippedDates.includes(date)
        ? []
        : generateDayEvents({boxIds, date, dayIndex, createId}),
  );
  const options = {noteCount, dayCount, today, createId};
  return {
    ...addCareEvents(household, events),
    healthNotes: catIds.flatMap(catId => generateNotes({catId, ...options})),
    vetVisits: catIds.flatMap(catId => generateVisits({catId, ...options})),
  };
};
