import {groupByKey} from '../utils/collections';
import {formatAge, formatFullDate} from '../utils/formatDate';
import {formatCount, joinDetails} from '../utils/formatText';
import {addMonths, listDatesBetween} from '../utils/localDate';
import {
  createCatEventPredicate,
  listLinkedActiveBoxes,
  listLinkedCatIds,
} from './boxCats';
import {listEventsOnDate} from './careEventIndex';
import {SCOOP} from './careEvents';
import {TAG_LABELS, listCatRecords} from './catRecords';
import {formatWeight, listWeights} from './weight';

// Returns [{label, value: firstDate}], with the default first. A visit logged
// today is the one that the summary is for, not the last one.
export const listRangePresets = (vetVisits, catId, today) => {
  const lastVisit = listCatRecords(vetVisits, catId).find(
    visit => visit.date < today,
  );
  return [
    ...(lastVisit ? [{label: 'Since last visit', value: lastVisit.date}] : []),
    {label: '3 months', value: addMonths(today, -3)},
    {label: '1 year', value: addMonths(today, -12)},
  ];
};

const listProfileItems = (cat, today) =>
  [
    {label: 'Name', text: cat.name},
    {
      label: 'Born',
      text:
        cat.birthDate &&
        `${formatFullDate(cat.birthDate)} (${formatAge(cat.birthDate, today)})`,
    },
    {label: 'Notes', text: cat.notes},
  ].filter(item => item.text);

// The last weight before the period is included for comparison.
const listWeightItems = (notes, {firstDate, lastDate}, weightFormat) => {
  const weights = listWeights(notes).filter(note => note.date <= lastDate);
  const startIndex = weights.findLastIndex(note => note.date < firstDate);
  return weights
    .slice(Math.max(0, startIndex))
    .reverse()
    .map(note => ({
      label: joinDetails(
        formatFullDate(note.date),
        note.date < firstDate && 'Before this period',
      ),
      text: formatWeight(note.weightKg, weightFormat),
    }));
};

const buildNoteItem = note => ({
  label: joinDetails(formatFullDate(note.date), TAG_LABELS[note.tag]),
  text: note.text,
});

const buildVisitItem = ({date, clinic, reason, notes, followUpDate}) => ({
  label: joinDetails(formatFullDate(date), clinic),
  text: [
    reason || 'Vet visit',
    notes,
    followUpDate && `Follow-up ${formatFullDate(followUpDate)}`,
  ]
    .filter(Boolean)
    .join('\n'),
});

const listRoutineItems = (household, catId, {firstDate, lastDate}) => {
  const catEvents = listDatesBetween(firstDate, lastDate)
    .flatMap(date => listEventsOnDate(household.careEventsByMonth, date))
    .filter(createCatEventPredicate(household.boxCats, catId));
  const eventsByBoxId = groupByKey(catEvents, event => event.boxId);
  const linkedBoxes = listLinkedActiveBoxes(household, catId);

  return household.boxes
    .filter(box => eventsByBoxId.has(box.id) || linkedBoxes.includes(box))
    .map(box => {
      const events = eventsByBoxId.get(box.id) ?? [];
      const scoopCount = events.filter(event => event.type === SCOOP).length;
      const changeCount = events.length - scoopCount;
      const otherCatCount = listLinkedCatIds(household.boxCats, box.id).filter(
        id => id !== catId,
      ).length;
      return {
        label: joinDetails(
          box.name,
          otherCatCount > 0 &&
            `Shared with ${formatCount(otherCatCount, 'other cat')}`,
        ),
        text: `${formatCount(scoopCount, 'scoop')} and ${formatCount(changeCount, 'full change')}`,
      };
    });
};

// Returns {title, subtitle, sections}. A section is {title, items}, and an item
// is {label, text}. range is {firstDate, lastDate}, both inclusive.
export const buildVetSummary = (
  household,
  cat,
  {range, today, weightFormat},
) => {
  const isInRange = ({date}) =>
    date >= range.firstDate && date <= range.lastDate;
  const notes = listCatRecords(household.healthNotes, cat.id);
  const visits = listCatRecords(household.vetVisits, cat.id);
  const writtenNotes = notes.filter(note => isInRange(note) && note.text);
  return {
    title: `Vet summary for ${cat.name}`,
    subtitle: `${formatFullDate(range.firstDate)} to ${formatFullDate(range.lastDate)}`,
    sections: [
      {title: 'Profile', items: listProfileItems(cat, today)},
      {title: 'Weights', items: listWeightItems(notes, range, weightFormat)},
      {title: 'Health notes', items: writtenNotes.map(buildNoteItem)},
      {
        title: 'Vet visits',
        items: visits.filter(isInRange).map(buildVisitItem),
      },
      {
        title: 'Litter routine',
        items: listRoutineItems(household, cat.id, range),
      },
    ],
  };
};

export const EMPTY_SECTION_TEXT = 'Nothing recorded in this period.';

const formatSection = ({title, items}) => {
  const lines = items.map(
    ({label, text}) => `- ${label}: ${text.replace(/\n/g, '\n  ')}`,
  );
  return `${title}\n${lines.join('\n') || EMPTY_SECTION_TEXT}`;
};

export const formatVetSummary = ({title, subtitle, sections}) =>
  [`${title}\n${subtitle}`, ...sections.map(formatSection)].join('\n\n');
