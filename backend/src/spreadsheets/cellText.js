const INVISIBLE_CHARACTERS = /[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060]/gu;

/** One line of storable text, without outer or repeated white space. */
export function cleanText(text) {
  return text
    .replaceAll(/\s+/g, ' ')
    .replaceAll(INVISIBLE_CHARACTERS, '')
    .toWellFormed()
    .normalize('NFC')
    .trim();
}

/** Equal for texts that differ only in character width or spacing. */
export function normalizeText(text) {
  return cleanText(text).normalize('NFKC');
}

/** Also ignores case and every space. Names and certificate numbers match by it. */
export function normalizeName(text) {
  return normalizeText(text).replaceAll(' ', '').toLowerCase();
}

/** Keeps only letters and digits, so that `* Unit_Price:` is `unitprice`. */
export function normalizeLabel(text) {
  return normalizeName(text).replaceAll(/[^\p{L}\p{N}]/gu, '');
}

/** Also drops a remark in brackets, so that `单价（元）` is `单价`. */
export function normalizeHeader(text) {
  return normalizeLabel(normalizeText(text).replaceAll(/\([^()]*\)/g, ''));
}

export function truncateText(text, maxLength) {
  return text.length > maxLength
    ? `${text.slice(0, maxLength).toWellFormed()}…`
    : text;
}
