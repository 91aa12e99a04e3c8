/** `fileNames` holds the stored files. Each is named after the last part of the picked URI. */
export function createFakePhotoFiles() {
  const fileNames = new Set();
  const directory = {
    savePhoto: jest.fn(async (sourceUri) => {
      const fileName = sourceUri.split('/').pop();
      fileNames.add(fileName);
      return fileName;
    }),
    getUri: (fileName) => `file:///documents/${fileName}`,
    getUploadPart: (fileName) => (fileNames.has(fileName) ? fileName : null),
    deletePhoto: async (fileName) => fileNames.delete(fileName),
    deleteAll: async () => fileNames.clear(),
  };
  return { fileNames, directory, openDirectory: async () => directory };
}

export function buildSelection(...fileNames) {
  return { uris: fileNames.map((fileName) => `file:///cache/${fileName}`), isDenied: false };
}

export function createFakePhotoPicker() {
  return {
    pickFromLibrary: jest.fn(async () => buildSelection('library.jpg')),
    takePhoto: jest.fn(async () => buildSelection('camera.jpg')),
    readPendingSelection: jest.fn(async () => buildSelection()),
  };
}
