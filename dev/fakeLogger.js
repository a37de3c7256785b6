export const createFakeLogger = ({onError} = {}) => {
  let entries = [];
  return {
    logError: (message, error) => {
      entries.push({message, error});
      onError?.(message, error);
    },
    clearEntries: async () => {
      entries = [];
    },

    getEntries: () => entries,
  };
};
