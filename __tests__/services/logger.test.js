import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';
import {createLogger} from '../../src/services/logger';

const createTestLogger = () => {
  const storage = createFakeKeyValueStore();
  return {storage, logger: createLogger({storage, clock: {now: () => 0}})};
};

test('the log keeps the latest 100 errors', async () => {
  const {logger, storage} = createTestLogger();

  await Promise.all(
    Array.from({length: 101}, (_, index) =>
      logger.logError(`Failure ${index}`, new Error('Two\nlines')),
    ),
  );

  const lines = storage.getEntries().log.split('\n');
  expect(lines).toHaveLength(100);
  expect(lines[0]).toBe('1970-01-01T00:00:00.000Z Failure 1: Error: Two lines');
});

test('clearEntries also removes an entry that is still being written', async () => {
  const {logger, storage} = createTestLogger();
  logger.logError('Failure', new Error('Timeout'));

  await logger.clearEntries();

  expect(storage.getEntries()).toEqual({});
});
