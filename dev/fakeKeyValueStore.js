// Android fails to read a row past its cursor window, and SQLite limits the
// parameters of one statement.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

const assertKeyCount = keys => {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`Too many SQL variables: ${keys.length}`);
  }
};

export const createFakeKeyValueStore = (initialEntries = {}) => {
  const values = new Map(Object.entries(initialEntries));

  const readValue = key => {
    const value = values.get(key) ?? null;
    if (value?.length > MAX_READABLE_LENGTH) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  };

  return {
    getItem: async key => readValue(key),
    getMany: async keys => {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    setMany: async entries => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeItem: async key => {
      values.delete(key);
    },
    removeMany: async keys => {
      assertKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },

    getEntries: () => Object.fromEntries(values),
  };
};
