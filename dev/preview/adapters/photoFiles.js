import { findResizeTarget, JPEG_QUALITY } from '../../../src/utils/photoFormat';

async function convertToJpeg(sourceUri) {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const target = findResizeTarget(bitmap);
  const scale = target ? (target.width ?? target.height) / Math.max(bitmap.width, bitmap.height) : 1;
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export default {
  async openDirectory(directoryName) {
    const cache = await caches.open(directoryName);
    const files = new Map();
    const addFile = (fileName, blob) => files.set(fileName, { blob, uri: URL.createObjectURL(blob) });

    for (const request of await cache.keys()) {
      addFile(request.url.split('/').pop(), await (await cache.match(request)).blob());
    }

    return {
      async savePhoto(sourceUri) {
        const fileName = `${crypto.randomUUID()}.jpg`;
        const blob = await convertToJpeg(sourceUri);
        await cache.put(`/${fileName}`, new Response(blob));
        addFile(fileName, blob);
        return fileName;
      },
      getUri: (fileName) => files.get(fileName)?.uri,
      getUploadPart: (fileName) => files.get(fileName)?.blob ?? null,
      deletePhoto: (fileName) => cache.delete(`/${fileName}`),
      deleteAll: () => caches.delete(directoryName),
    };
  },
};
