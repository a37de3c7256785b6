import {parseBackup} from '../../src/domain/backup/parseBackup';
import {serializeBackup} from '../../src/domain/backup/serializeBackup';
import {
  createBox,
  createCat,
  createEvent,
  createHousehold,
  createLink,
  createNote,
} from '../support/factories';

const serializeHousehold = (household, photos = []) =>
  serializeBackup({createdDate: '2027-01-09', household, photos});

const runRoundTrip = async household => {
  const chunks = await serializeHousehold(household);
  const backup = await parseBackup(Buffer.from(chunks.join('')).toString());
  return backup.household;
};

const cats = [createCat()];

test.each([
  ['no box', {boxes: []}],
  ['an archived box with no period', {boxes: [createBox({archived: true})]}],
  ['an event after today', {events: [createEvent('2027-03-01T08:00')]}],
  ['an event from a reset clock', {events: [createEvent('1970-01-01T02:00')]}],
  [
    'an event logged in another time zone',
    {events: [createEvent('2027-01-08T20:00', {localDate: '2027-01-09'})]},
  ],
  [
    'a note after today',
    {cats, healthNotes: [createNote({date: '2027-01-10'})]},
  ],
  [
    'a link closed before it was opened',
    {cats, boxCats: [createLink({unlinkedAt: '2026-12-01T00:00:00.000Z'})]},
  ],
  [
    'a cat linked to one box again',
    {
      cats,
      boxCats: [
        createLink({unlinkedAt: '2027-01-02T00:00:00.000Z'}),
        createLink(),
      ],
    },
  ],
  [
    'a pause through the last date that a form accepts',
    {pausePeriods: [{startDate: '2099-12-01', endDate: '2100-01-01'}]},
  ],
  [
    'joined pauses of over a year',
    {pausePeriods: [{startDate: '2027-01-01', endDate: '2028-06-01'}]},
  ],
  ['a name of 40 emoji', {cats: [createCat({name: '🐈'.repeat(40)})]}],
  ['a lone surrogate', {cats: [createCat({name: 'Miso \ud83d'})]}],
])('a household with %s survives a round trip', async (_, overrides) => {
  const household = createHousehold(overrides);

  expect(await runRoundTrip(household)).toEqual(household);
});

test('a link to a deleted box is left out', async () => {
  const boxCats = [createLink({boxId: 'deleted'}), createLink()];

  const household = await runRoundTrip(createHousehold({cats, boxCats}));

  expect(household.boxCats).toEqual([createLink()]);
});

test('serializeBackup rejects a record that parseBackup would reject', async () => {
  const household = createHousehold({cats: [createCat({name: ''})]});

  await expect(serializeHousehold(household)).rejects.toHaveProperty(
    'userMessage',
    'Your records have a cat with a missing or damaged name. Edit or delete it, then try again.',
  );
});

test('serializeBackup rejects a backup over 100 MB', async () => {
  const base64 = 'A'.repeat(1000 * 1000);
  const photos = Array.from({length: 100}, (_, index) => ({
    photoUri: `photos/${index}.jpg`,
    base64,
  }));
  const household = createHousehold({
    cats: photos.map(({photoUri}) => createCat({id: photoUri, photoUri})),
  });

  await expect(serializeHousehold(household, photos)).rejects.toHaveProperty(
    'userMessage',
    expect.stringContaining('over 100 MB'),
  );
});
