// nativeModule is NativeModules.SandglowWidget. A null snapshot deletes the
// stored one.
export const createWidgetBridge = nativeModule => ({
  writeSnapshot: snapshot =>
    nativeModule.writeSnapshot(snapshot && JSON.stringify(snapshot)),
  reloadWidgets: () => nativeModule.reloadWidgets(),
});
