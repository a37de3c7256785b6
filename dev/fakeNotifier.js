export const createFakeNotifier = () => {
  let permission = 'granted';
  return {
    requestPermission: async () => permission,
    getPermissionStatus: async () => permission,

    setPermission: status => {
      permission = status;
    },
  };
};
