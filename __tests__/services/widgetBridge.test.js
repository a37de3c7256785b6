import {createWidgetBridge} from '../../src/services/widgetBridge';

const createNativeModule = () => ({
  writeSnapshot: jest.fn().mockResolvedValue(null),
  reloadWidgets: jest.fn().mockResolvedValue(null),
});

test('writeSnapshot passes the snapshot as JSON', async () => {
  const nativeModule = createNativeModule();

  await createWidgetBridge(nativeModule).writeSnapshot({streak: 3, boxes: []});

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith(
    '{"streak":3,"boxes":[]}',
  );
});

test('writeSnapshot passes null without serializing it', async () => {
  const nativeModule = createNativeModule();

  await createWidgetBridge(nativeModule).writeSnapshot(null);

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith(null);
});

test('reloadWidgets calls the native method without arguments', async () => {
  const nativeModule = createNativeModule();

  await createWidgetBridge(nativeModule).reloadWidgets();

  expect(nativeModule.reloadWidgets.mock.calls).toEqual([[]]);
});

test.each(['writeSnapshot', 'reloadWidgets'])(
  '%s rejects with the native error',
  async method => {
    const nativeModule = createNativeModule();
    const error = new Error('Native failure');
    nativeModule[method].mockRejectedValue(error);

    await expect(createWidgetBridge(nativeModule)[method](null)).rejects.toBe(
      error,
    );
  },
);
