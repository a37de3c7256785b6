export const createFakeFileTransfer = () => {
  const cachedFiles = new Map();
  return {
    clearCache: async () => cachedFiles.clear(),
  };
};
