import notifee from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as documentPicker from '@react-native-documents/picker';
import {NativeModules, Platform} from 'react-native';
import fileSystem from 'react-native-fs';
import * as imagePicker from 'react-native-image-picker';
import * as localize from 'react-native-localize';
import * as permissions from 'react-native-permissions';
import share from 'react-native-share';
import AndroidDateTimePicker from './dateTimePicker/AndroidDateTimePicker';
import IosDateTimePicker from './dateTimePicker/IosDateTimePicker';
import {createDeviceLocale} from './deviceLocale';
import {createFileTransfer} from './fileTransfer';
import {createLogger} from './logger';
import {createNotifier} from './notifier';
import {createPhotoStore} from './photoStore';
import {createWidgetBridge} from './widgetBridge';

export const createServices = () => {
  const platform = Platform.OS;
  const clock = {now: () => Date.now()};
  return {
    clock,
    deviceLocale: createDeviceLocale(localize),
    fileTransfer: createFileTransfer({
      fileSystem,
      share,
      documentPicker,
      platform,
    }),
    keyValueStore: createAsyncStorage('household'),
    // A separate database, so that logging a failed read cannot touch the records.
    logger: createLogger({storage: createAsyncStorage('log'), clock}),
    notifier: createNotifier({notifee, platform, clock}),
    photoStore: createPhotoStore({
      fileSystem,
      imagePicker,
      permissions,
      platform,
    }),
    widgetBridge: createWidgetBridge(NativeModules.SandglowWidget),
    DateTimePicker:
      platform === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
};
