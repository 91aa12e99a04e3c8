const MAX_LONG_EDGE_PIXELS = 1600;

export const JPEG_QUALITY = 0.8;

/** The new `{ width }` or `{ height }` of a photo's long edge, or null when the photo is small enough. */
export function findResizeTarget({ width, height }) {
  if (Math.max(width, height) <= MAX_LONG_EDGE_PIXELS) return null;
  return width >= height ? { width: MAX_LONG_EDGE_PIXELS } : { height: MAX_LONG_EDGE_PIXELS };
}
