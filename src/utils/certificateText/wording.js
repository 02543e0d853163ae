/** Look-alike characters, each only where the fixed wording has the other. */
const MISREAD_PATTERN_BY_CHARACTER = {
  营: /菅/g,
  日: /曰/g,
  进: /迸/g,
  粤: /粵/g,
  准: /(?<=[注批药])淮/g,
  械: /(?<=医疗器|药监)[城域拭柜]|[城域拭柜](?=注[准进许]|备\d{8})/g,
  备: /各(?=案)|(?<=械|经营|生产)各(?=\d{8})/g,
  一: /(?<=[〇○二十年月])[—–-](?=[年月日])/g,
  至: /(?<=有效期限?)[室全]/g,
};

export function restoreMisreadWording(text) {
  return Object.entries(MISREAD_PATTERN_BY_CHARACTER).reduce(
    (restoredText, [character, pattern]) =>
      restoredText.replace(pattern, character),
    text,
  );
}

/**
 * Lets the Chinese words in `patternSource` wrap to the next line.
 * `patternSource` must have no character class of Chinese characters.
 */
export function allowLineBreaks(patternSource) {
  return patternSource.replace(/[一-鿿](?=[一-鿿])/g, '$&\\n?');
}
