import {createFakeDeviceLocale} from './fakeDeviceLocale';
import {createFakeFileTransfer} from './fakeFileTransfer';
import {createFakeKeyValueStore} from './fakeKeyValueStore';
import {createFakeLogger} from './fakeLogger';
import {createFakeNotifier} from './fakeNotifier';
import {createFakePhotoStore} from './fakePhotoStore';
import {createFakeWidgetBridge} from './fakeWidgetBridge';

// Every service that the store needs, without React. A caller that renders the
// app adds DateTimePicker.
export const createFakeServices = ({clock, ...overrides}) => ({
  clock,
  deviceLocale: createFakeDeviceLocale(),
  fileTransfer: createFakeFileTransfer(),
  keyValueStore: createFakeKeyValueStore(),
  logger: createFakeLogger(),
  notifier: createFakeNotifier({clock}),
  photoStore: createFakePhotoStore(),
  widgetBridge: createFakeWidgetBridge(),
  ...overrides,
});
