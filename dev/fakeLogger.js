export const createFakeLogger = () => {
  let entries = [];
  return {
    logError: (message, error) => {
      entries.push({message, error});
    },
    clearEntries: async () => {
      entries = [];
    },

    getEntries: () => entries,
  };
};
