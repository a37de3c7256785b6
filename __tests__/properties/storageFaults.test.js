import fc from 'fast-check';
import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {createFakePhotoStore} from '../../dev/fakePhotoStore';
import {parseBackup} from '../../src/domain/backup/parseBackup';
import {listPhotoUris} from '../../src/domain/photos';
import {
  selectHasSaveFailed,
  selectStorageStatus,
} from '../../src/store/selectors';
import {deleteCat} from '../../src/store/thunks/catThunks';
import {eraseAllData} from '../../src/store/thunks/eraseThunks';
import {restoreBackup} from '../../src/store/thunks/restoreThunks';
import backupDocument from '../fixtures/backupVersion1.json';
import {
  createCat,
  createHousehold,
  createNote,
  createVisit,
} from '../support/factories';
import {selectDecodedHousehold} from '../support/selectDecodedHousehold';
import {createTestStore, flushPromises} from '../support/testStore';
import {createFaultyStorage} from './faultyStorage';
import {createSimulation, summarizeState} from './simulation';
import {
  SEED,
  createSequenceArbitrary,
  createStepArbitrary,
} from './stepArbitraries';

const PHOTO_URI = 'photos/miso.jpg';

const createFaultySimulation = () =>
  createSimulation({
    household: createHousehold({
      boxes: [],
      cats: [createCat({photoUri: PHOTO_URI})],
      healthNotes: [createNote()],
      vetVisits: [createVisit()],
    }),
    keyValueStore: createFaultyStorage(),
    photoStore: createFakePhotoStore({files: new Map([[PHOTO_URI, 'AAAA']])}),
  });

// Launches on a copy of storage, so the simulation is not affected.
const readStateAfterRestart = async ({clock, keyValueStore}) => {
  const {store} = await createTestStore({
    now: clock.now(),
    keyValueStore: createFakeKeyValueStore(keyValueStore.getEntries()),
  });
  return store.getState();
};

// The summary omits generated ids, so that separate runs are comparable.
const summarizeRestart = async services => {
  const state = await readStateAfterRestart(services);
  const household = selectDecodedHousehold(state);
  const {cats, healthNotes, vetVisits, pausePeriods, settings} = household;
  const storedUris = await services.photoStore.listPhotos();
  return {
    ...summarizeState(state),
    records: {cats, healthNotes, vetVisits, pausePeriods, settings},
    storageStatus: selectStorageStatus(state),
    missingPhotoUris: listPhotoUris(household).filter(
      photoUri => !storedUris.includes(photoUri),
    ),
  };
};

const runScenario = async ({setupSteps, startOperation, faultNames = []}) => {
  const simulation = await createFaultySimulation();
  const {keyValueStore} = simulation.services;
  for (const step of setupSteps) {
    await simulation.runStep(step);
  }
  const previousEntries = keyValueStore.getEntries();
  keyValueStore.setFaults(faultNames);
  // Not awaited, because an operation never finishes after a crash.
  startOperation(simulation);
  await flushPromises();
  return {
    previousEntries,
    services: simulation.services,
    callCount: keyValueStore.getCallCount(),
  };
};

const expectAtomicOperation = async scenario => {
  const {previousEntries, services, callCount} = await runScenario(scenario);
  const newSummary = await summarizeRestart(services);
  const oldSummary = await summarizeRestart({
    ...services,
    keyValueStore: createFakeKeyValueStore(previousEntries),
  });
  const expectedSummaries = [oldSummary, newSummary].map(summary => ({
    ...summary,
    storageStatus: 'ready',
    missingPhotoUris: [],
  }));

  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    for (const faultName of ['rejection', 'crash', 'crashAfterCommit']) {
      const faultNames = [...Array(callIndex).fill('none'), faultName];
      const result = await runScenario({...scenario, faultNames});
      expect(expectedSummaries).toContainEqual(
        await summarizeRestart(result.services),
      );
    }
  }
};

const restoreFixture = async ({getStore}) => {
  const backup = await parseBackup(JSON.stringify(backupDocument));
  await getStore().dispatch(restoreBackup(backup));
};

test.each([
  ['a change', 40, (simulation, step) => simulation.runStep(step)],
  ['a launch', 5, ({runStep}, step) => runStep({...step, name: 'restart'})],
  ['deleteCat', 5, ({getStore}) => getStore().dispatch(deleteCat('miso'))],
  ['eraseAllData', 5, ({getStore}) => getStore().dispatch(eraseAllData())],
  ['restoreBackup', 5, restoreFixture],
])(
  'a fault at any storage call of %s leaves the old state or the new one',
  async (_, numRuns, runOperation) => {
    await fc.assert(
      fc.asyncProperty(
        createSequenceArbitrary(createStepArbitrary(), 12),
        createStepArbitrary(),
        (setupSteps, step) =>
          expectAtomicOperation({
            setupSteps,
            startOperation: simulation => runOperation(simulation, step),
          }),
      ),
      {seed: SEED, numRuns},
    );
  },
);

test('storage equals memory whenever no save failure is reported', async () => {
  const faultyStepArbitrary = fc.record({
    step: createStepArbitrary().filter(step => step.name !== 'restart'),
    faultNames: fc.array(
      fc.constantFrom('none', 'rejection', 'rejectionAfterCommit'),
      {maxLength: 3},
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      createSequenceArbitrary(faultyStepArbitrary, 30),
      async faultySteps => {
        const {services, runStep, getStore} = await createFaultySimulation();
        for (const {step, faultNames} of faultySteps) {
          services.keyValueStore.setFaults(faultNames);
          await runStep(step);
          const state = getStore().getState();
          if (!selectHasSaveFailed(state)) {
            const storedState = await readStateAfterRestart(services);
            expect(selectDecodedHousehold(storedState)).toEqual(
              selectDecodedHousehold(state),
            );
          }
        }
      },
    ),
    {seed: SEED, numRuns: 60},
  );
});
