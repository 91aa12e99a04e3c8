import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { findResizeTarget, JPEG_QUALITY } from '../utils/photoFormat';

/** Resolves to the URI of an upright JPEG in the cache directory. */
async function convertToJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    // The picker's width and height can be zero, or from before the EXIF rotation, so measure the decoded image.
    image = await context.renderAsync();
    const resizeTarget = findResizeTarget(image);
    if (resizeTarget) {
      const resizedImage = await context.resize(resizeTarget).renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

export default {
  /** Photos are addressed by file name, since the document directory's path changes when iOS updates the app. */
  async openDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    const getFile = (fileName) => new File(directory, fileName);

    return {
      /** Stores a converted copy of the picked photo, and resolves to its file name. */
      async savePhoto(sourceUri) {
        const fileName = `${randomUUID()}.jpg`;
        const jpegFile = new File(await convertToJpeg(sourceUri));
        directory.create({ idempotent: true });
        await jpegFile.move(getFile(fileName));
        return fileName;
      },

      getUri: (fileName) => getFile(fileName).uri,

      /** The value to append to a FormData, or null when the file is missing. */
      getUploadPart(fileName) {
        const file = getFile(fileName);
        return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null;
      },

      async deletePhoto(fileName) {
        const file = getFile(fileName);
        if (file.exists) file.delete();
      },

      async deleteAll() {
        if (directory.exists) directory.delete();
      },
    };
  },
};
