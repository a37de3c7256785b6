export const compareValues = (left, right) =>
  Number(left > right) - Number(left < right);

// Returns undefined when values is empty.
export const findMinimum = values =>
  values.reduce(
    (minimum, value) => (value < minimum ? value : minimum),
    values[0],
  );

export const groupByKey = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

export const splitIntoChunks = (items, chunkSize) =>
  Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

// Binary search. Every item that satisfies predicate must precede every other.
export const countLeadingMatches = (items, predicate) => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

export const findById = (records, id) =>
  records.find(record => record.id === id);

export const updateById = (records, id, changes) =>
  records.map(record => (record.id === id ? {...record, ...changes} : record));

export const upsertById = (records, record) =>
  findById(records, record.id)
    ? updateById(records, record.id, record)
    : [...records, record];

export const removeById = (records, id) =>
  records.filter(record => record.id !== id);

// Caches one result per argument, for as long as that argument is reachable.
export const memoizeByReference = compute => {
  const results = new WeakMap();
  return argument => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument));
    }
    return results.get(argument);
  };
};

export const indexById = memoizeByReference(
  records => new Map(records.map(record => [record.id, record])),
);
