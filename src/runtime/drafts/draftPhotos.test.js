import { ErrorResponse } from '../../testing/fakeServer';
import { LISTING_ID, openOwnerDevice, waitForRequests, waitForRetries } from '../../testing/openOwnerDevice';
import { buildSelection } from '../../testing/photoFakes';

const UPLOAD_ROUTE = 'POST /photos';

const listFormPhotos = (device) => device.listDrafts()[0].form.photos.map(({ fileName }) => fileName);
const saveDraftWithPhoto = (device) => device.editListing({}, (id) => device.drafts.addPhotos(id, 'library'));

async function pickInEditor(device, ...fileNames) {
  device.photoPicker.pickFromLibrary.mockResolvedValueOnce(buildSelection(...fileNames));
  await device.openEditor();
  await device.drafts.addPhotos(LISTING_ID, 'library');
  await waitForRequests();
}

test('a photo survives an offline restart, and syncs with its draft', async () => {
  const firstRun = await openOwnerDevice({ isOnline: false });
  await saveDraftWithPhoto(firstRun);

  const secondRun = await firstRun.restart();
  secondRun.setOnline(true);
  await waitForRequests();

  expect(secondRun.backend.listings.get(LISTING_ID).photoIds).toEqual(['uploaded-1']);
});

test('a photo uploads once, while the editor is still open', async () => {
  const device = await openOwnerDevice();
  await pickInEditor(device, 'hall.jpg');
  expect(device.server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);

  await device.drafts.publishDraft(LISTING_ID);

  expect(device.server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test('a file is deleted once the server has its draft', async () => {
  const device = await openOwnerDevice();

  await saveDraftWithPhoto(device);

  expect(device.photoFiles.fileNames.size).toBe(0);
  expect(device.drafts.store.getState().uploadedIds).toEqual({});
});

test('a file stays while a duplicate uses it', async () => {
  const device = await openOwnerDevice({ isOnline: false });
  await saveDraftWithPhoto(device);
  device.drafts.duplicateForm(device.listDrafts()[0].form);

  await device.drafts.deleteListing(LISTING_ID);

  expect([...device.photoFiles.fileNames]).toEqual(['library.jpg']);
});

test('a draft whose upload fails keeps its photo, and syncs later', async () => {
  const device = await openOwnerDevice({ isOnline: false });
  await saveDraftWithPhoto(device);
  device.backend.failOnce(UPLOAD_ROUTE, new ErrorResponse(503));

  device.setOnline(true);
  await waitForRetries();

  expect(device.backend.listings.get(LISTING_ID).photoIds).toEqual(['uploaded-1']);
});

test('a refused photo blocks Publish with an error on the photos', async () => {
  const device = await openOwnerDevice({ isOnline: false });
  await pickInEditor(device, 'hall.jpg');
  device.backend.failOnce(UPLOAD_ROUTE, new ErrorResponse(400, { message: 'That photo is damaged' }));

  await expect(device.drafts.publishDraft(LISTING_ID)).rejects.toMatchObject({
    fieldErrors: { photoIds: 'That photo is damaged' },
  });
});

test('a missing file is reported, and is not uploaded', async () => {
  const device = await openOwnerDevice({ isOnline: false });
  await saveDraftWithPhoto(device);
  device.photoFiles.fileNames.clear();

  device.setOnline(true);
  await waitForRetries();

  expect(device.listToasts()).toEqual([expect.stringContaining('no longer on your phone')]);
  expect(device.server.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('an unreadable photo is reported, and the others are added', async () => {
  const device = await openOwnerDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  device.photoFiles.directory.savePhoto.mockRejectedValueOnce(new Error('Unknown image format'));

  await pickInEditor(device, 'broken.jpg', 'hall.jpg');

  expect(listFormPhotos(device)).toEqual(['hall.jpg']);
  expect(device.listToasts()).toEqual(["Couldn't read 1 photo. Please try another"]);
});

test('a selection over the limit is cut to 10, and the owner is told', async () => {
  const device = await openOwnerDevice();

  await pickInEditor(device, ...Array.from({ length: 12 }, (_, index) => `${index}.jpg`));

  expect(listFormPhotos(device)).toHaveLength(10);
  expect(device.listToasts()).toEqual(['A listing can have 10 photos at most']);
});

test('a photo taken while Android ended the app joins its draft at the next start', async () => {
  const firstRun = await openOwnerDevice({ isOnline: false });
  await firstRun.openEditor();
  firstRun.photoPicker.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  firstRun.drafts.addPhotos(LISTING_ID, 'camera');
  await waitForRequests();
  firstRun.photoPicker.readPendingSelection.mockResolvedValueOnce(buildSelection('pending.jpg'));

  const secondRun = await firstRun.restart();
  await waitForRequests();

  expect(listFormPhotos(secondRun)).toEqual(['pending.jpg']);
});

test('deleting the account deletes the files', async () => {
  const device = await openOwnerDevice({ isOnline: false });
  await saveDraftWithPhoto(device);
  device.server.routes['POST /me/delete-request'] = '';

  await device.runtime.session.deleteAccount();

  expect(device.photoFiles.fileNames.size).toBe(0);
});
