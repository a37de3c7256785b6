import fc from 'fast-check';
import {generateHousehold} from '../../dev/generateHousehold';
import {HEALTH_NOTE} from '../../src/domain/catRecords';
import {scoopHousehold} from '../../src/store/thunks/careThunks';
import {saveCatRecord} from '../../src/store/thunks/catThunks';
import {
  createCat,
  createHousehold,
  createNote,
  createVisit,
} from '../support/factories';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {
  createTestStore,
  flushPromises,
  launchStore,
} from '../support/testStore';
import {SEED} from './stepArbitraries';

const MAX_VALUE_BYTES = 1000 * 1000;
const MONTH_END = Date.parse('2027-01-31T20:00:00Z');

// In UTF-8 JSON, an emoji takes 4 bytes. A control character or a lone surrogate
// takes 6, the most of any code point.
const WIDEST_PATTERNS = [['🐈'], ['\u0001'], ['\ud83d']];

const patternArbitrary = fc.array(
  fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  {minLength: 1, maxLength: 5},
);

const createRecords = (count, createRecord, fields) =>
  Array.from({length: count}, (_, index) =>
    createRecord({...fields, id: String(index).padStart(36, '0')}),
  );

const createLargeHousehold = name =>
  generateHousehold({
    now: MONTH_END,
    boxCount: 200,
    dayCount: 30,
    formatName: () => name,
  });

// createScenario takes createText(codePointCount) and returns {household, action}.
const expectValuesUnderLimit = createScenario =>
  fc.assert(
    fc.asyncProperty(patternArbitrary, async pattern => {
      const {household, action} = createScenario(length =>
        Array.from(
          {length},
          (_, index) => pattern[index % pattern.length],
        ).join(''),
      );
      const {services, store} = await createTestStore({
        now: MONTH_END,
        household,
      });

      store.dispatch(action);
      await flushPromises();

      const byteCounts = Object.values(services.keyValueStore.getEntries()).map(
        value => Buffer.byteLength(value),
      );
      expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
      // The limit must not be met by dropping records.
      expect(
        selectDecodedHousehold((await launchStore(services)).getState()),
      ).toEqual(selectDecodedHousehold(store.getState()));
    }),
    {
      seed: SEED,
      examples: WIDEST_PATTERNS.map(pattern => [pattern]),
      numRuns: WIDEST_PATTERNS.length + 2,
      endOnFailure: true,
    },
  );

test('no stored value reaches 1 MB with 200 boxes scooped separately for a month', async () => {
  await expectValuesUnderLimit(createText => {
    const household = createLargeHousehold(createText(40));
    // Events with distinct instants share no stored fields.
    const events = household.careEventsByMonth['2027-01'].map(
      (event, index) => ({
        ...event,
        at: new Date(Date.parse(event.at) + index).toISOString(),
        batchId: null,
      }),
    );
    return {
      household: createHousehold({boxes: household.boxes, events}),
      action: scoopHousehold(),
    };
  });
});

test('no stored value reaches 1 MB with 5,000 full-length notes', async () => {
  await expectValuesUnderLimit(createText => {
    const text = createText(1000);
    return {
      household: createHousehold({
        cats: [createCat()],
        healthNotes: createRecords(4999, createNote, {text}),
      }),
      action: saveCatRecord(HEALTH_NOTE, createNote({text})),
    };
  });
});

test('no stored value reaches 1 MB with 200 full-length cats and vet visits', async () => {
  await expectValuesUnderLimit(createText => {
    const notes = createText(2000);
    const cats = createRecords(200, createCat, {name: createText(40), notes});
    const vetVisits = createRecords(200, createVisit, {
      catId: cats[0].id,
      clinic: createText(80),
      reason: createText(200),
      notes,
    });
    return {
      household: createHousehold({cats, vetVisits}),
      action: scoopHousehold(),
    };
  });
});
