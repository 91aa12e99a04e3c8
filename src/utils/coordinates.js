import { convertIndicDigits } from './text';

const DECIMAL = String.raw`([-+]?\d{1,3}\.\d+)`;

// Best first: a Google Maps link holds the place after "!3d", and only the camera's centre after "@".
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|ll|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[\s+]*${DECIMAL}`,
  String.raw`(?:/place/|/search/|geo:)${DECIMAL},[\s+]*${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));

// Degrees, then optional minutes and seconds, with an optional hemisphere before or after.
const ANGLE = String.raw`([nsew])?\s*([-+]?\d+(?:\.\d+)?)(?:\s*°(?:\s*(\d+(?:\.\d+)?)\s*'(?:\s*(\d+(?:\.\d+)?)\s*")?)?)?(?:\s*([nsew]))?`;
const PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}(?:\s*[,;/]\s*|\s+)${ANGLE}$`);
const ANGLE_GROUP_COUNT = 5;
const MAX_TEXT_LENGTH = 4000;

const FORMAT_ERROR = { error: 'Enter the latitude and longitude, like 12.9116, 77.6389' };
const LINK_ERROR = {
  error: 'That link has no coordinates in it. In your maps app, press and hold the spot, then copy the two numbers',
};

function convertAngle([prefix, degrees, minutes = 0, seconds = 0, suffix]) {
  const isNegative = degrees.startsWith('-') || ['s', 'w'].includes(prefix ?? suffix);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return isNegative ? -magnitude : magnitude;
}

function buildPoint(first, second) {
  // Every longitude in India is over 60 and every latitude is under it, so a pair in the other order is unambiguous.
  const [lat, lng] = first > 60 && Math.abs(second) < 60 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { point: { lat, lng } } : FORMAT_ERROR;
}

function parseLink(text) {
  const decodedText = text.replace(/%2c/g, ',').replace(/%20/g, ' ').replace(/%40/g, '@').replace(/%3a/g, ':');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedText)).find(Boolean);
  return match ? buildPoint(Number(match[1]), Number(match[2])) : LINK_ERROR;
}

function parsePair(text) {
  const plainText = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/latitude|longitude|lat|long?|lng|[:=()[\]\u200B-\u200F\u202A-\u202E]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const groups = PAIR_PATTERN.exec(plainText)?.slice(1);
  if (!groups) return FORMAT_ERROR;
  return buildPoint(convertAngle(groups.slice(0, ANGLE_GROUP_COUNT)), convertAngle(groups.slice(ANGLE_GROUP_COUNT)));
}

/**
 * Parses a position as people paste it: decimal degrees, degrees with minutes and seconds, or a maps link.
 * @returns {{ point?: { lat: number, lng: number }, error?: string }}
 */
export function parseCoordinates(pastedText) {
  const text = convertIndicDigits(pastedText.slice(0, MAX_TEXT_LENGTH)).toLowerCase();
  return /https?:|geo:|maps\./.test(text) ? parseLink(text) : parsePair(text);
}
