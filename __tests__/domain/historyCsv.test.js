import Papa from 'papaparse';
import {generateHousehold} from '../../dev/generateHousehold';
import {buildHistoryCsv} from '../../src/domain/historyCsv';
import {
  DEFAULT_NOW,
  createBox,
  createCat,
  createEvent,
  createHousehold,
  createLink,
  createNote,
  createVisit,
} from '../support/factories';

const buildCsvText = async (household, weightFormat) => {
  const chunks = await buildHistoryCsv(household, {
    weightFormat: {unit: 'kg', decimalSeparator: '.', ...weightFormat},
  });
  return chunks.join('');
};

const parseRows = (text, delimiter = ',') =>
  Papa.parse(text, {delimiter, header: true, skipEmptyLines: true}).data;

const createCatHousehold = overrides =>
  createHousehold({cats: [createCat()], ...overrides});

const buildRows = async (overrides, weightFormat) =>
  parseRows(await buildCsvText(createCatHousehold(overrides), weightFormat));

const weightNote = createNote({tag: 'weight', text: '', weightKg: 4.5});

test('an empty history is a byte-order mark and the header row', async () => {
  expect(await buildCsvText(createHousehold())).toBe(
    '\ufeff"Date","Time","Type","Box","Cat","Tag","Weight","Unit","Clinic","Reason","Follow-up","Notes"\r\n',
  );
});

test('events, notes and visits are listed newest first', async () => {
  const rows = await buildRows({
    events: [
      createEvent('2027-01-04T09:15', {type: 'full_change'}),
      createEvent('2027-01-09T08:00'),
    ],
    healthNotes: [createNote()],
    vetVisits: [createVisit({notes: 'All well', followUpDate: '2027-02-02'})],
  });

  expect(rows.map(row => Object.values(row).join('|'))).toEqual([
    '2027-01-09|08:00|Scoop|Upstairs||||||||',
    '2027-01-08||Health note||Miso|Appetite||||||Finished every bite',
    '2027-01-05||Vet visit||Miso||||Elm Street Vets|Booster|2027-02-02|All well',
    '2027-01-04|09:15|Full change|Upstairs||||||||',
  ]);
});

test('an event has its local date and time', async () => {
  setTimeZone('Pacific/Auckland');

  const [row] = await buildRows({events: [createEvent('2027-01-09T00:30')]});

  expect(row).toMatchObject({Date: '2027-01-09', Time: '00:30'});
});

test('an event lists the cats linked to its box at the time', async () => {
  const rows = await buildRows({
    cats: [createCat(), createCat({id: 'zoe', name: 'Zoë 🐈'})],
    boxCats: [
      createLink(),
      createLink({catId: 'zoe', linkedAt: '2027-01-05T00:00:00.000Z'}),
    ],
    events: [createEvent('2027-01-04T08:00'), createEvent('2027-01-06T08:00')],
  });

  expect(rows.map(row => row.Cat)).toEqual(['Miso, Zoë 🐈', 'Miso']);
});

test.each([
  ['kg', '4.5'],
  ['lb', '9.92'],
])('a weight is written in %s', async (unit, expectedWeight) => {
  const [row] = await buildRows({healthNotes: [weightNote]}, {unit});

  expect(row).toMatchObject({Weight: expectedWeight, Unit: unit});
});

test('a locale with a decimal comma gets semicolons between cells', async () => {
  const household = createCatHousehold({healthNotes: [weightNote]});

  const text = await buildCsvText(household, {decimalSeparator: ','});

  expect(parseRows(text, ';')[0]).toMatchObject({Weight: '4,5', Unit: 'kg'});
});

test('a note with commas, quotes and a line break stays in one cell', async () => {
  const text = 'Ate pâté, then "asked" for more;\nslept well';

  const rows = await buildRows({healthNotes: [createNote({text})]});

  expect(rows.map(row => row.Notes)).toEqual([text]);
});

test.each([
  '=1+1',
  '=1+1\n+2',
  '+ more water\ntoday',
  '- ate\n- slept',
  '@home\nall day',
  '1/2',
  '3-4',
  '007',
])('the note %j is marked as text', async text => {
  const [row] = await buildRows({healthNotes: [createNote({text})]});

  expect(row.Notes).toBe(`'${text}`);
});

test('a box name that starts with = is marked as text', async () => {
  const [row] = await buildRows({
    boxes: [createBox({name: '=^.^='})],
    events: [createEvent('2027-01-09T08:00')],
  });

  expect(row.Box).toBe("'=^.^=");
});

test('a lone surrogate becomes the replacement character', async () => {
  const [row] = await buildRows({
    healthNotes: [createNote({text: 'Ate \ud83d'})],
  });

  expect(row.Notes).toBe('Ate \ufffd');
});

test('a history of several batches has one row for each entry', async () => {
  // Each day has 28 scoops and one full change.
  const household = generateHousehold({
    now: Date.parse(DEFAULT_NOW),
    boxCount: 14,
    dayCount: 200,
    catCount: 0,
  });

  expect(parseRows(await buildCsvText(household))).toHaveLength(5800);
});
