import {createTaskQueue} from '../utils/createTaskQueue';
import {toIsoString} from '../utils/localDate';

const LOG_KEY = 'log';
const MAX_ENTRY_COUNT = 100;
const MAX_ENTRY_LENGTH = 500;

// Keeps the latest errors on the phone, one line each.
export const createLogger = ({storage, clock}) => {
  const enqueueTask = createTaskQueue();

  const appendEntry = async entry => {
    const entries = (await storage.getItem(LOG_KEY))?.split('\n') ?? [];
    const latestEntries = [...entries, entry].slice(-MAX_ENTRY_COUNT);
    await storage.setItem(LOG_KEY, latestEntries.join('\n'));
  };

  const logError = (message, error) => {
    const entry = `${toIsoString(clock.now())} ${message}: ${error}`
      .replace(/\s+/g, ' ')
      .slice(0, MAX_ENTRY_LENGTH);
    return enqueueTask(() => appendEntry(entry)).catch(storageError =>
      console.warn(`Failed to store log entry "${message}"`, storageError),
    );
  };

  return {
    logError,
    clearEntries: () => enqueueTask(() => storage.removeItem(LOG_KEY)),
  };
};
