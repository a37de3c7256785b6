import fc from 'fast-check';
import {createSimulation, summarizeState} from './simulation';
import {
  SEED,
  createSequenceArbitrary,
  createStepArbitrary,
} from './stepArbitraries';

const expectAfterEveryStep = (assertSimulation, {stepNames, numRuns}) =>
  fc.assert(
    fc.asyncProperty(
      createSequenceArbitrary(createStepArbitrary(stepNames), 60),
      async steps => {
        const simulation = await createSimulation();
        for (const step of steps) {
          await simulation.runStep(step);
          assertSimulation(simulation);
        }
      },
    ),
    {seed: SEED, numRuns},
  );

const expectStoreToMatchModel = ({getStore, getExpectedSummary}) =>
  expect(summarizeState(getStore().getState())).toEqual(getExpectedSummary());

test('the store agrees with the day-by-day reference', async () => {
  await expectAfterEveryStep(expectStoreToMatchModel, {numRuns: 150});
});

test('archiving between clock moves agrees with the reference', async () => {
  await expectAfterEveryStep(expectStoreToMatchModel, {
    stepNames: ['scoopHousehold', 'archiveBox', 'unarchiveBox', 'moveClock'],
    numRuns: 50,
  });
});

test('the widget shows the streak of the reference', async () => {
  await expectAfterEveryStep(
    ({services, getExpectedSummary}) =>
      expect(services.widgetBridge.getDisplayedSnapshot().streak).toBe(
        getExpectedSummary().streak.current,
      ),
    {numRuns: 25},
  );
});

test('no listener logs an error', async () => {
  await expectAfterEveryStep(
    ({services}) => expect(services.logger.getEntries()).toEqual([]),
    {numRuns: 25},
  );
});
