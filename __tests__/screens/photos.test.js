import {fireEvent, screen} from '@testing-library/react-native';
import {createCat, createHousehold} from '../support/factories';
import {
  openCat,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const PHOTO_URI = 'photos/miso.jpg';

const editCatWithPhoto = async () => {
  const app = await openCat({cats: [createCat({photoUri: PHOTO_URI})]});
  await app.services.photoStore.writePhoto(PHOTO_URI, '/9j/');
  await pressButton('Edit');
  return {...app, listPhotos: app.services.photoStore.listPhotos};
};

test('saving a replacement leaves only the last picked file', async () => {
  const {getHousehold, listPhotos} = await editCatWithPhoto();
  await pressButton('Take photo');
  await pressButton('Choose photo');

  await pressButton('Save');

  const {photoUri} = getHousehold().cats[0];
  expect(photoUri).not.toBe(PHOTO_URI);
  expect(await listPhotos()).toEqual([photoUri]);
});

test('abandoning an edit deletes the picked file and keeps the old one', async () => {
  const {listPhotos} = await editCatWithPhoto();
  await pressButton('Choose photo');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await listPhotos()).toEqual([PHOTO_URI]);
});

test('saving without the photo deletes its file', async () => {
  const {listPhotos} = await editCatWithPhoto();
  await pressButton('Remove photo');

  await pressButton('Save');

  expect(await listPhotos()).toEqual([]);
});

test('the old file stays while its replacement is unsaved', async () => {
  const {services, listPhotos} = await editCatWithPhoto();
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('Disk is full'));
  await pressButton('Choose photo');

  await pressButton('Save');

  expect(await listPhotos()).toContain(PHOTO_URI);
});

test('deleting a cat deletes its photo', async () => {
  const {listPhotos} = await editCatWithPhoto();
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await listPhotos()).toEqual([]);
});

test('a launch deletes a file that no record uses', async () => {
  const {services, listPhotos} = await editCatWithPhoto();
  await services.photoStore.writePhoto('photos/orphan.jpg', '/9j/');

  await restartApp(services);

  expect(await listPhotos()).toEqual([PHOTO_URI]);
});

test('a denied permission gets a message', async () => {
  const {services} = await editCatWithPhoto();
  services.photoStore.setPermission('denied');

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /carry on without a photo/,
  );
});

test('a picker failure gets a message', async () => {
  const {services} = await editCatWithPhoto();
  jest
    .spyOn(services.photoStore, 'pickPhoto')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Choose photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be added/);
});

test('a missing file shows the cat’s initial', async () => {
  const household = createHousehold({cats: [createCat({photoUri: PHOTO_URI})]});
  await renderApp({household});
  await openTab('Cats');

  fireEvent(
    screen.getByTestId('photo', {includeHiddenElements: true}),
    'error',
  );

  expect(
    screen.getByText('M', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
