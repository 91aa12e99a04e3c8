/** `edges` are the slider's stops in ascending rupees. A `position` is a fractional index into them. */

const clamp = (value, minimum, maximum) => Math.max(minimum, Math.min(maximum, value));

/** Each thumb's `{ index, amount }`. A typed amount between two edges widens the range to the outer one. */
export function listThumbs(edges, minRent, maxRent) {
  const lastIndex = edges.length - 1;
  const minIndex = Math.min(
    edges.findLastIndex((edge) => edge <= (minRent ?? 0)),
    lastIndex - 1,
  );
  const maxIndex = maxRent ? edges.findIndex((edge) => edge >= maxRent) : lastIndex;
  return {
    minRent: { index: minIndex, amount: minRent },
    maxRent: { index: Math.max(maxIndex, minIndex + 1), amount: maxRent },
  };
}

export function findNearestThumb(thumbs, position) {
  return position < (thumbs.minRent.index + thumbs.maxRent.index) / 2 ? 'minRent' : 'maxRent';
}

/** Where the thumb of `field` stops, short of the other thumb. At either end of the track its amount is null. */
export function moveThumb(edges, thumbs, field, position) {
  const lastIndex = edges.length - 1;
  const [lowestIndex, highestIndex] =
    field === 'minRent' ? [0, thumbs.maxRent.index - 1] : [thumbs.minRent.index + 1, lastIndex];
  const index = clamp(Math.round(position), lowestIndex, highestIndex);
  return { index, amount: index === 0 || index === lastIndex ? null : edges[index] };
}
