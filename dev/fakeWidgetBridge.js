export const createFakeWidgetBridge = () => {
  let storedJson = 'null';
  let displayedJson = 'null';
  return {
    writeSnapshot: async snapshot => {
      storedJson = JSON.stringify(snapshot);
    },
    reloadWidgets: async () => {
      displayedJson = storedJson;
    },

    getDisplayedSnapshot: () => JSON.parse(displayedJson),
  };
};
