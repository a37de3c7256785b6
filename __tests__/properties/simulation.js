import {selectHousehold, selectStreak} from '../../src/store/selectors';
import {resumeApp} from '../../src/store/thunks/lifecycleThunks';
import {undoLastChange} from '../../src/store/thunks/undoThunks';
import {HOUR_MS} from '../../src/utils/localDate';
import {createHousehold} from '../support/factories';
import {
  createTestServices,
  flushPromises,
  launchStore,
} from '../support/testStore';
import {COMMANDS, listNamedEvents} from './commands';
import {
  EMPTY_MODEL,
  countStreak,
  getLocalDate,
  summarizeModel,
} from './referenceModel';

// Daylight saving time starts in Europe on 28 March and ends in Chile, at
// midnight, on 3 April. A month boundary lies between the two.
const START_TIME = '2027-03-27T22:30:00Z';

// Has the shape of summarizeModel's result.
export const summarizeState = state => ({
  streak: selectStreak(state),
  boxes: selectHousehold(state).boxes.map(
    ({name, archived, lastScoopAt, lastFullChangeAt}) => ({
      name,
      archived,
      lastScoopAt,
      lastFullChangeAt,
    }),
  ),
  events: listNamedEvents(selectHousehold(state))
    .map(({key}) => key)
    .sort(),
});

// Applies each step to the real store and to the reference model.
export const createSimulation = async serviceOverrides => {
  setTimeZone('Europe/London');
  const services = await createTestServices({
    now: START_TIME,
    household: createHousehold({boxes: []}),
    ...serviceOverrides,
  });
  let store = await launchStore(services);
  let model = EMPTY_MODEL;
  let undoModel = null;

  const getToday = () => getLocalDate(services.clock.now());

  const moveClock = ({hourOffset}) => {
    services.clock.advanceBy(hourOffset * HOUR_MS);
    store.dispatch(resumeApp());
  };

  const sessionSteps = {
    moveClock,
    advanceDay: () => moveClock({hourOffset: 24}),
    changeTimeZone: ({timeZone}) => {
      setTimeZone(timeZone);
      store.dispatch(resumeApp());
    },
    restart: async ({hourOffset}) => {
      services.clock.advanceBy(hourOffset * HOUR_MS);
      store = await launchStore(services);
      undoModel = null;
    },
    undo: () => {
      store.dispatch(undoLastChange());
      model = undoModel ?? model;
      undoModel = null;
    },
  };

  const runCommand = step => {
    const household = selectHousehold(store.getState());
    const now = services.clock.now();
    const context = {model, household, now, today: getToday()};
    const command = COMMANDS[step.name](context, step);
    if (command !== null) {
      const {thunk, changes, isUndoable = true} = command;
      store.dispatch(thunk);
      undoModel = isUndoable ? model : null;
      model = {...model, ...changes};
    }
  };

  const runStep = async step => {
    const previousDate = getToday();
    await (sessionSteps[step.name] ?? runCommand)(step);
    await flushPromises();
    if (getToday() !== previousDate) {
      undoModel = null;
    }
    model = {...model, bestStreak: countStreak(model, getToday()).best};
  };

  await runStep({name: 'addBox', index: 0});
  return {
    services,
    runStep,
    getStore: () => store,
    getExpectedSummary: () => summarizeModel(model, getToday()),
  };
};
