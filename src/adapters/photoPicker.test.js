import * as ImagePicker from 'expo-image-picker';

import photoPicker from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the library is limited to the free slots', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  expect((await photoPicker.pickFromLibrary(4)).uris).toEqual(['file:///cache/a.heic']);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 4 }));
});

test('a cancelled picker gives no photos', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual({ uris: [], isDenied: false });
});

test('a denied camera is not opened', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect((await photoPicker.takePhoto()).isDenied).toBe(true);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("old Android's refused storage permission counts as a denial", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect((await photoPicker.takePhoto()).isDenied).toBe(true);
});

test.each([
  ['a selection', PICKED, ['file:///cache/a.heic']],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['nothing', null, []],
])('the pending result can be %s', async (_, result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect((await photoPicker.readPendingSelection()).uris).toEqual(expectedUris);
});
