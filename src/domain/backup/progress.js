import {splitIntoChunks} from '../../utils/collections';

// React Native runs setImmediate as a microtask, which lets no frame render.
const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

// Maps the progress of one step onto its share of the whole task.
export const scaleProgress = (onProgress, start, end) => fraction =>
  onProgress?.(start * (1 - fraction) + end * fraction);

// Resolves to the result of mapBatch(batch, offset) for each batch of items.
export const mapBatches = async (items, mapBatch, {batchSize, onProgress}) => {
  const batches = splitIntoChunks(items, batchSize);
  const results = [];
  for (const [index, batch] of batches.entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    results.push(mapBatch(batch, index * batchSize));
    onProgress?.((index + 1) / batches.length);
  }
  return results;
};
