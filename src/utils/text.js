// Each Indic script from Devanagari to Malayalam has its digits at offsets 0x66 to 0x6F of a 128-character block.
const INDIC_CHARACTERS = /[\u0900-\u0D7F]/g;
const INDIC_ZERO_OFFSET = 0x66;

/** "१८०००" becomes "18000". */
export function convertIndicDigits(text) {
  return text.replace(INDIC_CHARACTERS, (character) => {
    const digit = (character.charCodeAt(0) % 128) - INDIC_ZERO_OFFSET;
    return digit >= 0 && digit <= 9 ? String(digit) : character;
  });
}

/** Text limits count Unicode code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

/** "1 home", "46 homes". */
export function formatCount(count, noun) {
  return `${count} ${count === 1 ? noun : `${noun}s`}`;
}

/** Joins the parts that have a value with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "+919845012345" becomes "+91 98450 12345". Any other text is returned as it is. */
export function formatPhone(phone) {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
