import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createFakeServices} from '../createFakeServices';
import {createFakeClock} from '../fakeClock';
import {createFakeDateTimePicker} from '../fakeDateTimePicker';
import {createFakeDeviceLocale} from '../fakeDeviceLocale';
import {createFakeFileTransfer} from '../fakeFileTransfer';
import {createFakeLogger} from '../fakeLogger';
import {createFakeNotifier} from '../fakeNotifier';
import {createFakePhotoStore} from '../fakePhotoStore';
import BrowserDateTimeInput from './BrowserDateTimeInput';
import {chooseFile, chooseImage, downloadFile} from './browserFiles';

const readBrowserLocale = () => {
  const hourFormat = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
  return {
    uses24HourClock: !hourFormat.resolvedOptions().hour12,
    decimalSeparator: (1.5).toLocaleString().charAt(1),
  };
};

// The fakes keep their state in the browser, so a reload acts as a restart.
export const createPreviewServices = async () => {
  const storage = createAsyncStorage('preview');
  const readValue = async key => JSON.parse(await storage.getItem(key));
  const writeValue = (key, value) =>
    storage.setItem(key, JSON.stringify(value));

  const clock = createFakeClock(() => Date.now(), {
    initialOffsetMs: (await readValue('clockOffsetMs')) ?? 0,
    onChange: offsetMs => writeValue('clockOffsetMs', offsetMs),
  });

  return createFakeServices({
    clock,
    deviceLocale: createFakeDeviceLocale(readBrowserLocale()),
    fileTransfer: createFakeFileTransfer({
      chooseFile: () => chooseFile('.json'),
      onShare: downloadFile,
    }),
    keyValueStore: createAsyncStorage('household'),
    logger: createFakeLogger({onError: console.error}),
    notifier: createFakeNotifier({
      clock,
      initialState: await readValue('notifier'),
      onChange: state => writeValue('notifier', state),
    }),
    photoStore: createFakePhotoStore({
      chooseImage,
      files: new Map(await readValue('photos')),
      onChange: files => writeValue('photos', [...files]),
    }),
    DateTimePicker: createFakeDateTimePicker(BrowserDateTimeInput),
  });
};
