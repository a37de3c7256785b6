import {mapBatches, scaleProgress} from '../../src/domain/backup/progress';

test('mapBatches lets a timer run between two batches', async () => {
  const calls = [];
  const mapBatch = ([item]) => {
    calls.push(item);
    setTimeout(() => calls.push('timer'), 0);
  };

  await mapBatches(['first', 'second'], mapBatch, {batchSize: 1});

  expect(calls).toEqual(['first', 'timer', 'second']);
});

test('scaleProgress maps a fraction into the given range', () => {
  const onProgress = jest.fn();

  scaleProgress(onProgress, 0.5, 1)(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});
