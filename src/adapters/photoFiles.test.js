import { ImageManipulator } from 'expo-image-manipulator';

import photoFiles from './photoFiles';

const mockStoredUris = new Set();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockStoredUris.has(this.uri);
    }
    create = () => mockStoredUris.add(this.uri);
    delete = () => mockStoredUris.delete(this.uri);
    move = async (destination) => destination.create();
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'file:///documents' } };
});

function mockDecodedImage(size) {
  const image = { ...size, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })) };
  const context = { renderAsync: async () => image, release: jest.fn(), resize: jest.fn(() => context) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

async function savePhoto() {
  const directory = await photoFiles.openDirectory('photos');
  return { directory, fileName: await directory.savePhoto('file:///cache/in.heic') };
}

test.each([
  [{ width: 4000, height: 3000 }, [{ width: 1600 }]],
  [{ width: 3000, height: 4000 }, [{ height: 1600 }]],
  [{ width: 1600, height: 900 }, []],
])('a photo of %j is resized to %j', async (size, expectedResizes) => {
  const { context } = mockDecodedImage(size);

  await savePhoto();

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

test('a photo becomes a JPEG in the document directory', async () => {
  const { image } = mockDecodedImage({ width: 800, height: 600 });

  const { directory, fileName } = await savePhoto();

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(directory.getUploadPart(fileName)).toEqual({
    uri: `file:///documents/photos/${fileName}`,
    name: fileName,
    type: 'image/jpeg',
  });
});

test('a deleted photo has no upload part', async () => {
  mockDecodedImage({ width: 800, height: 600 });
  const { directory, fileName } = await savePhoto();

  await directory.deletePhoto(fileName);

  expect(directory.getUploadPart(fileName)).toBeNull();
});

test('native memory is released when a conversion fails', async () => {
  const { image, context } = mockDecodedImage({ width: 800, height: 600 });
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(savePhoto()).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
